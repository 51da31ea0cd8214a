import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { SeriesRoute } from '../../types/navigation';
import { useStyles } from './styles';

interface ActionsProps {
  onPress: (route: SeriesRoute) => void;
}

const ACTIONS = [
  { route: 'DataEntry', label: 'Data Entry', icon: 'pen' },
  { route: 'Events', label: 'Events', icon: 'tag' },
  { route: 'Forecast', label: 'Forecast', icon: 'chart-line' },
  { route: 'Tuning', label: 'Tuning', icon: 'sliders' },
  { route: 'ShareSeries', label: 'Share', icon: 'user-plus' },
] as const;

export const Actions: React.FC<ActionsProps> = ({ onPress }) => {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ route, label, icon }, at) => (
        <Touchable
          key={route}
          label={label}
          onPress={() => onPress(route)}
          style={styles.action}>
          <View style={[styles.actionDisc, at === 0 && styles.mainDisc]}>
            <Icon name={icon} size={18} tone={at === 0 ? 'card' : 'ink'} />
          </View>
          <AppText variant="chip">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
};
