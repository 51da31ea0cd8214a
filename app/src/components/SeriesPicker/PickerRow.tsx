import { compact } from 'es-toolkit';
import React from 'react';
import { actualCountOf } from '../../series/forecastInput';
import { accentOfSeries } from '../../styles';
import type { SeriesProps } from '../../types/navigation';
import type { SeriesDoc } from '../../types/seriesDoc';
import { countOf } from '../../utils/formatNumber';
import { SeriesSummary, spokenSummary } from '../SeriesSummary';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface PickerRowProps extends SeriesProps {
  objection: string | null;
  onPick: (doc: SeriesDoc) => void;
}

export const PickerRow: React.FC<PickerRowProps> = ({
  doc,
  objection,
  onPick,
}) => {
  const styles = useStyles();
  const { id, name, unit } = doc.series;
  const months = countOf(actualCountOf(doc), 'month');
  const summary = {
    name,
    values: doc.observations.values,
    accent: accentOfSeries(id),
    chips: [],
    caption: compact([unit, months, objection]).join(', '),
  };
  return (
    <Touchable
      label={spokenSummary(summary)}
      disabled={objection !== null}
      onPress={() => onPick(doc)}
      style={styles.row}>
      <SeriesSummary {...summary} />
    </Touchable>
  );
};
