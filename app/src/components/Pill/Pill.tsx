import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface PillProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** What it sits on. */
  on?: 'header' | 'card';
  disabled?: boolean;
}

export const Pill: React.FC<PillProps> = ({
  label,
  onPress,
  icon,
  on = 'header',
  disabled,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.pill, styles[on]]}>
        {icon && <Icon name={icon} size={13} />}
        <AppText variant="emphasis" style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};
