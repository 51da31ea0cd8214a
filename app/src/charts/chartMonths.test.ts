import { monthsFrom, runToEnd } from '@monthcast/domain';
import { forecastSteps, statisticsOf } from '../forecast';
import { newDoc, setValues } from '../series/edits';
import { requestOf } from '../series/forecastInput';
import { planOf } from '../series/plan';
import { chartMonthsOf } from './chartMonths';

const withValues = (doc, start, values) =>
  setValues(
    'observations',
    monthsFrom(start, values.length).map((month, at) => ({
      month,
      value: values[at],
    })),
  )(doc, 1);

const shownFor = doc => {
  const forecast = runToEnd(forecastSteps(requestOf(doc)));
  return {
    months: chartMonthsOf(doc, forecast, planOf(doc, forecast, 3), Infinity),
    statistics: statisticsOf(doc.observations.values),
  };
};

test.each(['1927-01', '2090-01'])(
  'months cleared at %s change neither the chart nor the statistics',
  start => {
    const blank = newDoc(
      {
        id: 'a',
        name: 'Sales',
        unit: '',
        startMonth: '2024-01',
        technique: 'auto',
      },
      1,
    );
    const doc = withValues(blank, '2024-01', [10, null, 12, 11]);
    const cleared = withValues(withValues(doc, start, [1, 2, 3]), start, [
      null,
      null,
      null,
    ]);

    expect(shownFor(cleared)).toEqual(shownFor(doc));
    expect(shownFor(cleared).months.map(({ month }) => month)).toEqual(
      monthsFrom('2024-01', 7),
    );
  },
);
