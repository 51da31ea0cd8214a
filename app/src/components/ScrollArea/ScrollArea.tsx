import React, { type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useFieldInView } from '../../hooks/useFieldInView';
import { useStyles } from './styles';

interface ScrollAreaProps extends ScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
}

/** The scrolling body of a screen or a sheet, inside the gutters. */
export const ScrollArea: React.FC<ScrollAreaProps> = ({
  scrollRef,
  contentContainerStyle,
  ...scrollProps
}) => {
  const styles = useStyles();
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const keepFieldInView = useFieldInView(() => ref.current);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...keepFieldInView}
      {...scrollProps}
    />
  );
};
