import React from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { useStyles } from './styles';

interface TickProps {
  ticked: boolean;
}

export const Tick: React.FC<TickProps> = ({ ticked }) => {
  const styles = useStyles();
  return (
    <View style={[styles.ring, ticked && styles.ticked]}>
      {ticked && <Icon name="check" size={11} tone="card" />}
    </View>
  );
};
