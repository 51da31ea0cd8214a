import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatMiss } from '../../components/BlendOffer';
import { Chip } from '../../components/Chip';
import { Tick } from '../../components/Tick';
import { Touchable } from '../../components/Touchable';
import { Wrap } from '../../components/Wrap';
import type { TrackScore } from '../../forecast';
import {
  formatChange,
  formatRounded,
  withSign,
} from '../../utils/formatNumber';
import { useStyles } from './styles';
import { verdictOf } from './wording';

interface ContenderRowProps {
  name: string;
  score: TrackScore;
  unit: string;
  inUse: boolean;
  shown: boolean;
  onPress: () => void;
}

export const ContenderRow: React.FC<ContenderRowProps> = ({
  name,
  score,
  unit,
  inUse,
  shown,
  onPress,
}) => {
  const styles = useStyles();
  const bias =
    score.biasPct === null
      ? withSign(score.bias, formatRounded)
      : formatChange(score.biasPct);
  return (
    <Touchable
      role="radio"
      aria-checked={shown}
      label={null}
      accessibilityHint={verdictOf(score, unit)}
      onPress={onPress}
      style={styles.contender}>
      <Tick ticked={shown} />
      <Wrap spread style={styles.grow}>
        <Wrap>
          <AppText variant="rowTitle">{name}</AppText>
          {inUse && <Chip label="In use" accent="green" />}
        </Wrap>
        <View style={styles.figures}>
          <AppText variant="value" align="right">
            {formatMiss(score, unit)}
          </AppText>
          <AppText variant="caption" tone="muted" align="right">
            Bias {bias}
          </AppText>
        </View>
      </Wrap>
    </Touchable>
  );
};
