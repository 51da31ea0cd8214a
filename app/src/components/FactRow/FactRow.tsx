import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Chip, type ChipProps } from '../Chip';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface FactRowProps {
  title: string;
  chip?: ChipProps | null;
  value: string;
  caption: string;
}

/** A list's line about one month: a figure over the one that it compares with. */
export const FactRow: React.FC<FactRowProps> = ({
  title,
  chip,
  value,
  caption,
}) => {
  const styles = useStyles();
  return (
    <Wrap accessible spread style={styles.row}>
      <Wrap>
        <AppText variant="emphasis">{title}</AppText>
        {chip && <Chip {...chip} />}
      </Wrap>
      <View style={styles.figures}>
        <AppText variant="strong" align="right">
          {value}
        </AppText>
        <AppText variant="caption" tone="muted" align="right">
          {caption}
        </AppText>
      </View>
    </Wrap>
  );
};
