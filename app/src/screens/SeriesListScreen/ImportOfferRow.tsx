import React from 'react';
import { SeriesSummary, spokenSummary } from '../../components/SeriesSummary';
import { Touchable } from '../../components/Touchable';
import type { PatternTrial } from '../../series/patternEffect';
import { patternName } from '../../series/patternWording';
import { accentOfSeries } from '../../styles';
import { useStyles } from './styles';

interface ImportOfferRowProps extends PatternTrial {
  ticked: boolean;
  onToggle: () => void;
}

export const ImportOfferRow: React.FC<ImportOfferRowProps> = ({
  doc,
  pattern,
  ticked,
  onToggle,
}) => {
  const styles = useStyles();
  const summary = {
    name: doc.series.name,
    values: doc.observations.values,
    accent: accentOfSeries(doc.series.id),
    chips: [],
    caption: patternName(pattern),
  };
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      label={spokenSummary(summary)}
      onPress={onToggle}
      style={styles.offerRow}>
      <SeriesSummary {...summary} ticked={ticked} />
    </Touchable>
  );
};
