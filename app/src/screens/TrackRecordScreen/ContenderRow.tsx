import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Pill } from '../../components/Pill';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import { formatMiss } from '../../utils/formatMiss';
import type { Contender } from './contenders';
import { useStyles } from './styles';
import { biasOf, verdictOf } from './wording';

interface ContenderRowProps {
  contender: Contender;
  unit: string;
  inUse: boolean;
  shown: boolean;
  onShow: () => void;
  /** Offered while the row is shown. Without it, the row cannot be chosen. */
  onUse?: () => void;
}

export const ContenderRow: React.FC<ContenderRowProps> = ({
  contender: { name, caption, score },
  unit,
  inUse,
  shown,
  onShow,
  onUse,
}) => {
  const styles = useStyles();
  return (
    <>
      <Touchable
        role="radio"
        aria-checked={shown}
        label={null}
        accessibilityHint={verdictOf(score, unit)}
        onPress={onShow}
        style={styles.contender}>
        <Tick ticked={shown} />
        <Wrap spread style={styles.grow}>
          <View style={styles.words}>
            <Wrap>
              <AppText variant="rowTitle">{name}</AppText>
              {inUse && <Chip label="In use" accent="green" />}
            </Wrap>
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          </View>
          <View style={styles.figures}>
            {score && (
              <AppText variant="value" align="right">
                {formatMiss(score, unit)}
              </AppText>
            )}
            <AppText variant="caption" tone="muted" align="right">
              {score ? biasOf(score) : 'No score yet'}
            </AppText>
          </View>
        </Wrap>
      </Touchable>
      {shown && onUse && (
        <View style={styles.use}>
          <Pill label={`Use ${name}`} on="card" onPress={onUse} />
        </View>
      )}
    </>
  );
};
