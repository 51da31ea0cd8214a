import React, { memo } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SwitchRow } from '../../components/SwitchRow';
import { MIN_SEASONAL_ACTUALS } from '../../forecast';
import { useEdit } from '../../hooks/useEdit';
import { useRights } from '../../hooks/useRights';
import { changeSeries } from '../../series/edits';
import type { SeriesProps } from '../../types/navigation';

interface SwitchesProps extends SeriesProps {
  actualCount: number;
}

export const Switches: React.FC<SwitchesProps> = memo(
  ({ doc, actualCount }) => {
    const { isOwner } = useRights(doc);
    const { id, technique, seasonal, outlierCorrection } = doc.series;
    const edit = useEdit(id);
    const seasonAllowed = actualCount >= MIN_SEASONAL_ACTUALS;
    const seasonCaption =
      technique === 'sma'
        ? 'A moving average has no season, so this applies to the other techniques.'
        : 'Looks for a pattern that repeats every 12 months.';
    return (
      <Card>
        <SwitchRow
          label="Seasonal"
          caption={
            seasonAllowed
              ? seasonCaption
              : `Needs ${MIN_SEASONAL_ACTUALS} months with a value. This series has ${actualCount}.`
          }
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
