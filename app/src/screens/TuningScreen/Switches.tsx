import React, { memo } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_SEASONAL_ACTUALS } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { changeSeries } from '../../series/edits';
import { actualCountOf } from '../../series/forecastInput';
import { hasPattern } from '../../series/pattern';
import { hasMonthsForSeason } from '../../series/patternOffer';
import type { SeriesProps } from '../../types/navigation';
import type { SeriesDoc } from '../../types/seriesDoc';

const seasonCaptionOf = (doc: SeriesDoc): string => {
  if (!hasMonthsForSeason(doc)) {
    const instead = hasPattern(doc)
      ? ', and uses its yearly pattern instead'
      : '';
    return `Needs ${MIN_SEASONAL_ACTUALS} months with a value. This series has ${actualCountOf(doc)}${instead}.`;
  }
  if (hasPattern(doc)) {
    return 'Not used while a yearly pattern is set.';
  }
  return doc.series.technique === 'sma'
    ? 'A moving average has no season, so this applies to the other techniques.'
    : 'Looks for a season that repeats every 12 months.';
};

export const Switches: React.FC<SeriesProps> = memo(({ doc }) => {
  const { isOwner } = useRights(doc);
  const { id, seasonal, outlierCorrection } = doc.series;
  const edit = useEdit(id);
  const seasonAllowed = hasMonthsForSeason(doc) && !hasPattern(doc);
  return (
    <Card>
      <SwitchRow
        label="Seasonal"
        caption={seasonCaptionOf(doc)}
        value={seasonAllowed && seasonal}
        disabled={!isOwner || !seasonAllowed}
        onChange={on => edit(changeSeries({ seasonal: on }))}
      />
      <Divider />
      <SwitchRow
        label="Outlier correction"
        caption="Keeps abnormally high or low months out of the forecast. Your values stay as typed."
        value={outlierCorrection}
        disabled={!isOwner}
        onChange={on => edit(changeSeries({ outlierCorrection: on }))}
      />
    </Card>
  );
});
