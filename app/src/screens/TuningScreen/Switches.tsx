import React, { memo } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_SEASONAL_ACTUALS } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { changeSeries } from '../../series/edits';
import { hasPattern } from '../../series/pattern';
import type { SeriesProps } from '../../types/navigation';

interface SwitchesProps extends SeriesProps {
  actualCount: number;
}

const seasonCaptionOf = ({ doc, actualCount }: SwitchesProps): string => {
  if (actualCount < MIN_SEASONAL_ACTUALS) {
    const instead = hasPattern(doc)
      ? ', and uses its yearly pattern instead'
      : '';
    return `Needs ${MIN_SEASONAL_ACTUALS} months with a value. This series has ${actualCount}${instead}.`;
  }
  if (hasPattern(doc)) {
    return 'Not used while a yearly pattern is set.';
  }
  return doc.series.technique === 'sma'
    ? 'A moving average has no season, so this applies to the other techniques.'
    : 'Looks for a season that repeats every 12 months.';
};

export const Switches: React.FC<SwitchesProps> = memo(
  ({ doc, actualCount }) => {
    const { isOwner } = useRights(doc);
    const { id, seasonal, outlierCorrection } = doc.series;
    const edit = useEdit(id);
    const seasonAllowed =
      actualCount >= MIN_SEASONAL_ACTUALS && !hasPattern(doc);
    return (
      <Card>
        <SwitchRow
          label="Seasonal"
          caption={seasonCaptionOf({ doc, actualCount })}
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
  },
);
