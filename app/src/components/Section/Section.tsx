import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface SectionProps extends PropsWithChildren {
  title: string;
  aside?: ReactNode;
}

export const Section: React.FC<SectionProps> = ({ title, aside, children }) => (
  <View style={useStyles().section}>
    <Wrap spread>
      <AppText role="heading" variant="section">
        {title}
      </AppText>
      {aside}
    </Wrap>
    {children}
  </View>
);
