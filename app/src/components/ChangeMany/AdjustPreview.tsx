import React from 'react';
import { View } from 'react-native';
import { useSteps } from '../../hooks/useSteps';
import { adjustmentSteps, type Adjustment } from '../../series/many/adjust';
import type { BatchPart } from '../../series/many/batch';
import { monthsOfStretch } from '../../series/stretch';
import { countOf } from '../../utils/formatNumber';
import { joinSentences } from '../../utils/joinSentences';
import { Notice } from '../Notice/Notice';
import { SwitchRow } from '../SwitchRow/SwitchRow';
import { Move } from './Move';
import { useStyles } from './styles';
import { useInputKey } from './useInputKey';
import {
  wordLeftOut,
  wordOverridden,
  wordUnforecast,
  wordWrites,
} from './wording';

interface AdjustPreviewProps {
  parts: readonly BatchPart[];
  unit: string | null;
  adjustment: Adjustment;
  onHold: (holds: boolean) => void;
}

function* previewSteps({
  parts,
  adjustment,
}: Pick<AdjustPreviewProps, 'parts' | 'adjustment'>) {
  return { adjustment, plan: yield* adjustmentSteps(parts, adjustment) };
}

export const AdjustPreview: React.FC<AdjustPreviewProps> = ({
  parts,
  unit,
  adjustment: wanted,
  onHold,
}) => {
  const styles = useStyles();
  const key = useInputKey(parts, wanted);
  const preview = useSteps(previewSteps, { parts, adjustment: wanted }, key);
  if (!preview) {
    return null;
  }
  const { plan, adjustment } = preview;

  return (
    <View style={styles.preview}>
      {unit !== null && plan.after !== null && (
        <Move
          months={monthsOfStretch(adjustment)}
          before={plan.before}
          after={plan.after}
          unit={unit}
        />
      )}
      <Notice
        kind={plan.problem ? 'warning' : 'info'}
        message={joinSentences(
          plan.problem ?? wordWrites(plan, adjustment),
          wordLeftOut(parts, adjustment.sign),
          wordUnforecast(plan),
        )}
      />
      {adjustment.mode !== 'clear' && plan.overridden.length > 0 && (
        <SwitchRow
          label={`Hold ${countOf(plan.overridden.length, 'existing override')}`}
          caption={wordOverridden(plan)}
          value={wanted.holdsOverrides}
          onChange={onHold}
        />
      )}
    </View>
  );
};
