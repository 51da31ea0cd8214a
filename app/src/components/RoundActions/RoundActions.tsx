import { chunk } from 'es-toolkit';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface RoundAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface RoundActionsProps {
  /** The first is the screen's main one. */
  actions: readonly RoundAction[];
}

export const RoundActions: React.FC<RoundActionsProps> = ({ actions }) => {
  const styles = useStyles();
  const [main] = actions;
  return (
    <View style={styles.actions}>
      {chunk(actions, 3).map(half => (
        <View
          key={half[0].label}
          style={[styles.actionHalf, { flexGrow: half.length }]}>
          {half.map(action => (
            <Touchable
              key={action.label}
              label={action.label}
              onPress={() => action.onPress()}
              style={styles.action}>
              <View
                style={[styles.actionDisc, action === main && styles.mainDisc]}>
                <Icon
                  name={action.icon}
                  size={17}
                  tone={action === main ? 'card' : 'ink'}
                />
              </View>
              <AppText variant="chip">{action.label}</AppText>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
};
