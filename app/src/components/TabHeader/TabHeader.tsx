import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../styles';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  aside?: ReactNode;
}

export const TabHeader: React.FC<TabHeaderProps> = ({
  title,
  aside,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Gradient stops={useTheme().gradient} degrees={50} />
      <Wrap spread style={styles.bar}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {aside}
      </Wrap>
      {children}
    </View>
  );
};
