import React, { type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../styles';
import type { AccentName } from '../../styles/theme';
import { ScrollArea } from '../ScrollArea';
import { useStyles } from './styles';

interface FigureScrollProps extends ScrollViewProps {
  accent: AccentName;
  figure: ReactNode;
}

/**
 * A screen's body under a series' header. The figure looks like part of that
 * header but scrolls away, as at large text it could fill a small screen.
 */
export const FigureScroll: React.FC<FigureScrollProps> = ({
  accent,
  figure,
  children,
  ...scrollProps
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().accents[accent].header;
  return (
    <ScrollArea style={figure ? styles.underHeader : null} {...scrollProps}>
      {figure ? (
        <View style={[styles.figure, { backgroundColor }]}>{figure}</View>
      ) : null}
      {children}
    </ScrollArea>
  );
};
