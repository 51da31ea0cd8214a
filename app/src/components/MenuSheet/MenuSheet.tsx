import React from 'react';
import { View } from 'react-native';
import { useLayer } from '../../hooks/useLayer';
import type { IconName } from '../Icon';
import { IconDisc } from '../IconDisc';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { useStyles } from './styles';

export interface MenuItem {
  icon: IconName;
  title: string;
  caption?: string;
  destructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
}

export const MenuSheet: React.FC<MenuSheetProps> = ({ title, items }) => {
  const styles = useStyles();
  const { close } = useLayer();
  return (
    <Sheet title={title}>
      <View style={styles.items}>
        {items.map(({ icon, onPress, ...words }) => (
          <Row
            key={words.title}
            leading={
              <IconDisc
                icon={icon}
                accent={words.destructive ? 'red' : 'violet'}
              />
            }
            onPress={() => {
              close();
              onPress();
            }}
            {...words}
          />
        ))}
      </View>
    </Sheet>
  );
};
