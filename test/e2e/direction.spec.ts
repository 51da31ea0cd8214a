import { expect, test } from './fixtures';

/** The matches of a pattern in an element's text: as written, and from left to right on screen. */
const orderOf = (locator, pattern) =>
  locator.first().evaluate((element, source) => {
    element.normalize();
    const node = element.firstChild;
    const parts = [...node.data.matchAll(new RegExp(source, 'gu'))].map(
      ({ 0: text, index }) => {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + text.length);
        return { text, left: range.getBoundingClientRect().left };
      },
    );
    return {
      written: parts.map(({ text }) => text),
      shown: parts
        .sort((one, other) => one.left - other.left)
        .map(({ text }) => text),
    };
  }, pattern.source);

const FIGURES = /[\p{Nd}.,٫٬]+|[–+−%]/u;
const WORDS = /\p{L}+|–/u;

for (const locale of ['ar-EG', 'ar-AE', 'fa-IR', 'he-IL']) {
  test(`ranges, spans and signs run left to right in ${locale}`, async ({
    openPhone,
  }) => {
    const phone = await openPhone({ locale });
    const expectInOrder = async (text, pattern) => {
      const { written, shown } = await orderOf(phone.text(text), pattern);
      expect(written.length).toBeGreaterThanOrEqual(3);
      expect(shown).toEqual(written);
    };

    await phone.tap('Try an example');
    await phone.tap('Forecast');

    await expectInOrder(/^Likely .*–/, FIGURES);
    await expectInOrder(/–.* total$/, WORDS);
    await expectInOrder(/% vs /, /[+−]|[\p{Nd}.٫]+(?=.?%)|%|vs/u);
  });
}
