import React, { memo } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** What it sits on. */
  on?: 'header' | 'card' | 'tint';
  disabled?: boolean;
}

export const IconButton: React.FC<IconButtonProps> = memo(
  ({ icon, on = 'card', onPress, ...touchableProps }) => {
    const styles = useStyles();
    return (
      <Touchable
        style={styles.target}
        onPress={() => onPress()}
        {...touchableProps}>
        <View style={[styles.disc, on !== 'tint' && styles[on]]}>
          <Icon name={icon} size={on === 'header' ? 16 : 14} />
        </View>
      </Touchable>
    );
  },
);
