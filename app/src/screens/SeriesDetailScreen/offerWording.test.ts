import { docWith } from '../../../../test/support/docs';
import { changeSeries } from '../../series/edits';
import { whyDropPattern, wordSeasonNews } from './offerWording';

test.each([
  [{}, true, /can now .* Auto would use that season/, /can now .* has one/],
  [
    { technique: 'blend' },
    false,
    /Blend would use no season/,
    /has none so far/,
  ],
  [
    { seasonal: false },
    false,
    /could now .* turned off.* no season until/,
    /turned off\. You can change/,
  ],
  [
    { technique: 'sma' },
    false,
    /could now .* SMA.* no season until/,
    /SMA, which has none\. You can change/,
  ],
])(
  'promises no season that %j would not have',
  (settings, seasonal, offer, news) => {
    const doc = changeSeries(settings)(
      docWith('Tea', new Array(24).fill(1)),
      2000,
    );
    expect(whyDropPattern(doc, { seasonal })).toMatch(offer);
    expect(wordSeasonNews(doc, { seasonal })).toMatch(news);
  },
);
