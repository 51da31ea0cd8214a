import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface SwitchRowProps {
  label: string;
  caption: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is easy to hit. */
export const SwitchRow: React.FC<SwitchRowProps> = ({
  label,
  caption,
  value,
  onChange,
  disabled,
}) => {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="switch"
        aria-checked={value}
        label={label}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.row}>
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Touchable>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
};
