import React, { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import type { PlannedRow, RowChoice } from '../../series/import/plan';
import type { Query } from '../../series/import/query';
import type { NumberFormat } from '../../utils/formatNumber';
import {
  chipsOf,
  destinationOf,
  latestOf,
  titleOf,
  warningOf,
} from './rowWording';
import { useStyles } from './styles';

interface FoundRowProps {
  row: PlannedRow;
  query: Query | null;
  format: NumberFormat;
  onChoose: (row: PlannedRow, choice: RowChoice) => void;
  onShow: (row: PlannedRow) => void;
}

export const FoundRow: React.FC<FoundRowProps> = memo(
  ({ row, query, format, onChoose, onShow }) => {
    const styles = useStyles();
    const { ticked, hasMonths } = row;
    const [title, destination] = [titleOf(row), destinationOf(row)];
    const { figure, caption } = latestOf(row, format);
    const chips = chipsOf(row);
    const warning = warningOf(row, query);
    return (
      <View>
        <View style={styles.row}>
          <Touchable
            role="checkbox"
            aria-checked={ticked}
            label={[
              title,
              destination,
              ...chips.map(chip => chip.label),
              figure,
              caption,
            ].join(', ')}
            disabled={!hasMonths}
            onPress={() => onChoose(row, { ticked: !ticked })}
            style={styles.summary}>
            <Tick ticked={ticked} />
            <View style={styles.lines}>
              <Wrap spread>
                <View style={styles.words}>
                  <AppText variant="rowTitle">{title}</AppText>
                  <AppText variant="caption" tone="muted">
                    {destination}
                  </AppText>
                </View>
                <View style={styles.figures}>
                  <AppText variant="value" align="right">
                    {figure}
                  </AppText>
                  <AppText variant="caption" tone="muted" align="right">
                    {caption}
                  </AppText>
                </View>
              </Wrap>
              <Wrap>
                {chips.map((chip, at) => (
                  <Chip key={at} {...chip} />
                ))}
              </Wrap>
            </View>
          </Touchable>
          <IconButton
            icon="chevron-right"
            label={`Details of ${title}`}
            onPress={() => onShow(row)}
          />
        </View>
        {warning && (
          <AppText variant="caption" tone="amber" style={styles.warning}>
            {warning}
          </AppText>
        )}
      </View>
    );
  },
);
