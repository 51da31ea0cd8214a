import React, { type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen } from '../Screen';
import { StatusBarCover } from '../StatusBarCover';
import { useStyles } from './styles';

interface TabPageProps extends PropsWithChildren {
  header: ReactNode;
}

/** A tab's first screen, whose header scrolls away with its content. */
export const TabPage: React.FC<TabPageProps> = ({ header, children }) => {
  const styles = useStyles();
  return (
    <Screen>
      <StatusBarCover>
        {scrollProps => (
          <ScrollView {...scrollProps}>
            {header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        )}
      </StatusBarCover>
    </Screen>
  );
};
