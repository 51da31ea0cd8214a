import { chunk } from 'es-toolkit';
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
  { route: 'Year', label: 'Year', icon: 'calendar-days' },
  { route: 'Events', label: 'Events', icon: 'tag' },
  { route: 'Forecast', label: 'Forecast', icon: 'chart-line' },
  { route: 'Tuning', label: 'Tuning', icon: 'sliders' },
  { route: 'ShareSeries', label: 'Share', icon: 'share-nodes' },
] as const;

export const Actions: React.FC<ActionsProps> = ({ onPress }) => {
  const styles = useStyles();
  return (
    <View style={styles.actions}>
      {chunk(ACTIONS, 3).map(half => (
        <View key={half[0].route} style={styles.actionHalf}>
          {half.map(({ route, label, icon }) => (
            <Touchable
              key={route}
              label={label}
              onPress={() => onPress(route)}
              style={styles.action}>
              <View
                style={[
                  styles.actionDisc,
                  route === 'DataEntry' && styles.mainDisc,
                ]}>
                <Icon
                  name={icon}
                  size={17}
                  tone={route === 'DataEntry' ? 'card' : 'ink'}
                />
              </View>
              <AppText variant="chip">{label}</AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};
