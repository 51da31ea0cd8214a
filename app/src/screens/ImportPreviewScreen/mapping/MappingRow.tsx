import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Wrap } from '../../../components/Wrap';
import { useStyles } from './styles';

interface MappingRowProps {
  label: string;
  value: string;
  caption?: string;
  disabled: boolean;
  onPress: () => void;
}

export const MappingRow: React.FC<MappingRowProps> = ({
  label,
  value,
  caption,
  disabled,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={[label, value, caption].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}>
      <Wrap spread style={styles.body}>
        <AppText tone="muted">{label}</AppText>
        <View style={styles.value}>
          <AppText variant="strong" align="right">
            {value}
          </AppText>
          {caption ? (
            <AppText variant="caption" tone="muted" align="right">
              {caption}
            </AppText>
          ) : null}
        </View>
      </Wrap>
      <Icon name="chevron-down" size={12} tone="muted" />
    </Touchable>
  );
};
