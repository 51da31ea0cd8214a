import React, { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SeriesSummary, spokenSummary } from '../../components/SeriesSummary';
import { Touchable } from '../../components/Touchable';
import type { Choice, FoundSeries } from '../../tables';
import { useStyles } from './styles';
import type { Decision, PreviewItem } from './usePreview';
import { chipsOf, spanOf, warningOf } from './wording';

interface FoundRowProps extends PreviewItem {
  onDecide: (found: FoundSeries, decision: Decision) => void;
  onShowMonths: (found: FoundSeries, choice: Choice) => void;
}

export const FoundRow: React.FC<FoundRowProps> = memo(
  ({ onDecide, onShowMonths, ...item }) => {
    const styles = useStyles();
    const { found, choice, plan, ticked } = item;
    const summary = {
      name: found.name,
      values: (plan?.incoming ?? choice).values,
      accent: found.kind === 'ordinary' ? 'violet' : 'amber',
      chips: chipsOf(item),
      caption: plan ? spanOf(plan.incoming) : 'No finished month',
    } as const;
    const warning = warningOf(item);
    return (
      <View>
        <View style={styles.row}>
          <Touchable
            role="checkbox"
            aria-checked={ticked}
            label={spokenSummary(summary)}
            disabled={!plan}
            onPress={() => onDecide(found, { choice, ticked: !ticked })}
            style={styles.summary}>
            <SeriesSummary {...summary} ticked={ticked} />
          </Touchable>
          <IconButton
            icon="chevron-right"
            label={`Months of ${found.name}`}
            onPress={() => onShowMonths(found, choice)}
          />
        </View>
        {warning && (
          <AppText variant="caption" tone="amber" style={styles.reason}>
            {warning}
          </AppText>
        )}
      </View>
    );
  },
);
