import React from 'react';
import { actualCountOf } from '../../series/forecastInput';
import { canLend } from '../../series/lending';
import { accentOfSeries } from '../../styles';
import type { SeriesProps } from '../../types/navigation';
import type { SeriesDoc } from '../../types/seriesDoc';
import { countOf } from '../../utils/formatNumber';
import { SeriesSummary, spokenSummary } from '../SeriesSummary';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface LenderRowProps extends SeriesProps {
  onPick: (doc: SeriesDoc) => void;
}

export const LenderRow: React.FC<LenderRowProps> = ({ doc, onPick }) => {
  const styles = useStyles();
  const { id, name, unit } = doc.series;
  const months = countOf(actualCountOf(doc), 'month');
  const summary = {
    name,
    values: doc.observations.values,
    accent: accentOfSeries(id),
    chips: unit === '' ? [] : [{ label: unit }],
    caption: canLend(doc) ? months : `${months}, too few to borrow from`,
  };
  return (
    <Touchable
      label={spokenSummary(summary)}
      disabled={!canLend(doc)}
      onPress={() => onPick(doc)}
      style={styles.row}>
      <SeriesSummary {...summary} />
    </Touchable>
  );
};
