import React from 'react';
import { View } from 'react-native';
import { fabGradient } from '../../styles';
import { Gradient } from '../Gradient';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface FabProps {
  label: string;
  onPress: () => void;
}

export const Fab: React.FC<FabProps> = ({ label, onPress }) => {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.fab}>
      <View style={styles.disc}>
        <Gradient stops={fabGradient} degrees={217} />
        <Icon name="plus" size={18} tone="plum" />
      </View>
    </Touchable>
  );
};
