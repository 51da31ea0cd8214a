import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useStyles } from './styles';

const TABS: Record<string, { label: string; icon: IconName }> = {
  SeriesTab: { label: 'Series', icon: 'chart-simple' },
  SyncTab: { label: 'Sync', icon: 'arrows-rotate' },
  AccountTab: { label: 'Account', icon: 'user' },
};

export const TabBar: React.FC<BottomTabBarProps> = ({
  state,
  navigation,
  insets,
}) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, at) => {
        const { label, icon } = TABS[name];
        const selected = at === state.index;
        const press = () => {
          // A stack hears this, and returns to its first screen if it is showing.
          navigation.emit({
            type: 'tabPress',
            target: key,
            canPreventDefault: true,
          });
          if (!selected) {
            navigation.navigate(name);
          }
        };
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            label={label}
            onPress={press}
            style={styles.tab}>
            <Icon name={icon} size={20} tone={selected ? 'ink' : 'edge'} />
            <AppText
              variant="chip"
              tone={selected ? 'ink' : 'muted'}
              maxFontSizeMultiplier={1.6}
              style={selected && styles.selected}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
