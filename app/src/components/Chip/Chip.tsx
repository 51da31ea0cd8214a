import React from 'react';
import { View } from 'react-native';
import { useTheme, type AccentName } from '../../styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './styles';

export interface ChipProps {
  label: string;
  accent?: AccentName;
  icon?: IconName;
}

export const Chip: React.FC<ChipProps> = ({ label, accent, icon }) => {
  const styles = useStyles();
  const { accents } = useTheme();
  const tone = accent ?? 'muted';
  return (
    <View
      style={[
        styles.chip,
        accent && { backgroundColor: accents[accent].tint },
      ]}>
      {icon && <Icon name={icon} size={10} tone={tone} />}
      <AppText variant="chip" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};
