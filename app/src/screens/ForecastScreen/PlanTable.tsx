import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import type { PlanRow } from '../../forecast';
import { useWidth } from '../../hooks/useWidth';
import { liveEventsOf } from '../../series/edits';
import { space } from '../../styles';
import type { SeriesProps } from '../../types/navigation';
import { roundingFor } from '../../utils/formatNumber';
import { PlanTableRow } from './PlanTableRow';
import { planTextsOf } from './planTexts';
import { useStyles } from './styles';

interface PlanTableProps extends SeriesProps {
  rows: readonly PlanRow[];
  onPress?: (row: PlanRow) => void;
}

const HEADINGS = ['Generated', 'Override', 'Final'];

const longestOf = (texts: string[]): string =>
  texts.reduce((longest, text) =>
    text.length > longest.length ? text : longest,
  );

export const PlanTable: React.FC<PlanTableProps> = ({ doc, rows, onPress }) => {
  const styles = useStyles();
  const [tableWidth, onTableLayout] = useWidth();
  const [neededWidth, onSampleLayout] = useWidth();
  const events = liveEventsOf(doc);
  const round = roundingFor(doc.observations.values);
  const texts = rows.map(row => planTextsOf(row, events, round));
  // Where long figures or large text would overflow a column, rows stack.
  const stacked =
    tableWidth > 0 && neededWidth + space.xs > (tableWidth - 2 * space.lg) / 4;

  return (
    <View onLayout={onTableLayout}>
      <View aria-hidden onLayout={onSampleLayout} style={styles.sample}>
        <AppText variant="strong">
          {longestOf(
            texts.flatMap(text => [text.generated, text.final]),
          ).replace(/\d/g, '0')}
        </AppText>
        <AppText variant="emphasis">
          {'0'.repeat(texts[0].month.length - 2)}
        </AppText>
      </View>
      <ListCard>
        {!stacked && (
          <View aria-hidden style={[styles.columns, styles.headings]}>
            <AppText variant="caption" tone="muted" style={styles.monthColumn}>
              Month
            </AppText>
            {HEADINGS.map(heading => (
              <AppText
                key={heading}
                variant="caption"
                tone="muted"
                align="right"
                style={styles.column}>
                {heading}
              </AppText>
            ))}
          </View>
        )}
        {rows.map((row, at) => (
          <PlanTableRow
            key={row.month}
            texts={texts[at]}
            stacked={stacked}
            onPress={onPress && (() => onPress(row))}
          />
        ))}
      </ListCard>
    </View>
  );
};
