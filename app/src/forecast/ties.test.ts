import { runToEnd } from '@monthcast/domain';
import { forecastFor, requestFor } from '../../../test/support/forecasts';
import { explainSteps } from './explanation/explain';
import { scoreOf } from './trackRecord/score';

// Random histories seldom land exactly on a threshold, so these are put there.
describe.each([1e-6, 0.001, 0.1, 0.37, 0.7, 1, 12, 1e12])(
  'in units of %d',
  unit => {
    const inUnit = values => values.map(value => value && value * unit);

    it('Blend agrees on a history that only just repeats', () => {
      const values = [
        10,
        10,
        2,
        1,
        0,
        1,
        10,
        10,
        2,
        null,
        0,
        1,
        10,
        10,
        null,
        1,
        0,
      ];
      const nextOf = history =>
        forecastFor(history, { technique: 'blend' }).generated[0];
      expect(nextOf(inUnit(values)) / unit).toBeCloseTo(nextOf(values), 6);
    });

    it('a month forecast at exactly a fifth of the mean is not quiet', () => {
      const { spread } = forecastFor(
        inUnit([3, 3, 3, 3, 3, 27, 27, 27, 27, 27]),
        {
          technique: 'sma',
          smaWindow: 2,
        },
      );
      expect(spread).toMatchObject({ quietBelow: 0, quietFactor: 1 });
    });

    it('a bias of exactly half the typical miss is no lean', () => {
      const months = inUnit([11, 11, 11, 9]).map(forecast => ({
        actual: 10 * unit,
        forecast,
        setAside: null,
      }));
      expect(scoreOf(months).lean).toBe('even');
    });

    it('a line that ends at exactly 0 has fallen to zero', () => {
      const values = [
        16,
        null,
        14,
        null,
        12,
        11,
        10,
        9,
        8,
        7,
        6,
        5,
        4,
        null,
        2,
        1,
      ];
      const request = requestFor(inUnit(values), { technique: 'blend' });
      expect(runToEnd(explainSteps(request)).flatReason).toBe('fallenToZero');
    });
  },
);
