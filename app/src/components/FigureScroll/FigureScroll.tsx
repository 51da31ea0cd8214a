import React, { type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { accentOfSeries, useTheme } from '../../styles';
import { ScrollArea } from '../ScrollArea';
import { useStyles } from './styles';

interface FigureScrollProps extends ScrollViewProps {
  /** Of the series or group, which gives the colour. */
  id: string;
  figure: ReactNode;
}

/**
 * A screen's body under a series' header. The figure looks like part of that
 * header but scrolls away, as at large text it could fill a small screen.
 */
export const FigureScroll: React.FC<FigureScrollProps> = ({
  id,
  figure,
  children,
  ...scrollProps
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().accents[accentOfSeries(id)].header;
  return (
    <ScrollArea style={figure ? styles.underHeader : null} {...scrollProps}>
      {figure ? (
        <View style={[styles.figure, { backgroundColor }]}>{figure}</View>
      ) : null}
      {children}
    </ScrollArea>
  );
};
