import { maxBy } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../styles';
import { AppText } from '../AppText';
import { ListCard } from '../ListCard';
import { FigureTableRow, type FigureRow } from './FigureTableRow';
import { useStyles } from './styles';

interface FigureTableProps {
  /** Over the titles, and then over each column of cells. */
  headings: readonly string[];
  /** Every figure in the cells, of which the longest must fit a column. */
  figures: readonly string[];
  rows: readonly FigureRow[];
}

const longestOf = (texts: readonly string[]): string =>
  maxBy(texts, text => text.length) ?? '';

/** Columns of figures. Where they would overflow, each row stacks its cells. */
export const FigureTable: React.FC<FigureTableProps> = ({
  headings,
  figures,
  rows,
}) => {
  const styles = useStyles();
  const [tableWidth, onTableLayout] = useWidth();
  const [neededWidth, onSampleLayout] = useWidth();
  const [titleHeading, ...cellHeadings] = headings;
  const columnWidth = (tableWidth - 2 * space.lg) / headings.length;
  const stacked = tableWidth > 0 && neededWidth + space.xs > columnWidth;

  return (
    <View onLayout={onTableLayout}>
      <View aria-hidden onLayout={onSampleLayout} style={styles.sample}>
        <AppText variant="strong">
          {longestOf(figures).replace(/\d/g, '0')}
        </AppText>
        <AppText variant="emphasis">
          {'0'.repeat(Math.max(0, rows[0].title.length - 2))}
        </AppText>
        <AppText variant="caption">{longestOf(cellHeadings)}</AppText>
      </View>
      <ListCard>
        {!stacked && (
          <View aria-hidden style={[styles.columns, styles.headings]}>
            <AppText variant="caption" tone="muted" style={styles.titleColumn}>
              {titleHeading}
            </AppText>
            {cellHeadings.map(heading => (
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
        {rows.map(row => (
          <FigureTableRow
            key={row.title}
            row={row}
            headings={cellHeadings}
            stacked={stacked}
          />
        ))}
      </ListCard>
    </View>
  );
};
