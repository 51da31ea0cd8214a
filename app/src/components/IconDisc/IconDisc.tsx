import React from 'react';
import { View } from 'react-native';
import { useTheme, type AccentName } from '../../styles';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './styles';

interface IconDiscProps {
  icon: IconName;
  accent: AccentName;
  size?: number;
}

export const IconDisc: React.FC<IconDiscProps> = ({
  icon,
  accent,
  size = 40,
}) => {
  const backgroundColor = useTheme().accents[accent].tint;
  return (
    <View
      style={[
        useStyles().disc,
        { width: size, height: size, backgroundColor },
      ]}>
      <Icon name={icon} size={Math.round(size * 0.42)} tone={accent} />
    </View>
  );
};
