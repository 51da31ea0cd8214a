import React from 'react';
import { View } from 'react-native';
import { useSteps } from '../../hooks/useSteps';
import type { BatchPart, Sign } from '../../series/many/batch';
import {
  eventEffectSteps,
  isAffected,
  type EventChange,
  type SharedEvent,
} from '../../series/many/events';
import { joinSentences } from '../../utils/joinSentences';
import { Notice } from '../Notice/Notice';
import { Move } from './Move';
import { useStyles } from './styles';
import { useInputKey } from './useInputKey';
import { wordEventEffect, wordLeftOut } from './wording';

interface EventPreviewProps {
  parts: readonly BatchPart[];
  unit: string | null;
  /** Null where an existing event is changed, wherever it is. */
  sign: Sign | null;
  change: EventChange & { event: SharedEvent };
}

function* previewSteps({ parts, sign, change }: EventPreviewProps) {
  const chosen = parts.filter(
    part => part.editable && isAffected(part, sign, change),
  );
  return {
    month: change.event.month,
    effect: yield* eventEffectSteps(parts, chosen, change),
  };
}

export const EventPreview: React.FC<EventPreviewProps> = props => {
  const styles = useStyles();
  const { parts, unit, sign, change } = props;
  const preview = useSteps(
    previewSteps,
    props,
    useInputKey(parts, [sign, change]),
  );
  if (!preview) {
    return null;
  }
  const { month, effect } = preview;

  return (
    <View style={styles.preview}>
      {unit !== null && effect.after !== effect.before && (
        <Move
          months={[month]}
          before={effect.before}
          after={effect.after}
          unit={unit}
        />
      )}
      <Notice
        message={joinSentences(
          wordEventEffect(effect),
          sign && wordLeftOut(parts, sign),
        )}
      />
    </View>
  );
};
