import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divider } from '../Divider';
import { useStyles } from './styles';

export interface SlicePosition {
  first: boolean;
  last: boolean;
}

/** A row of a virtualised list, drawn as its share of one long card. */
export const CardSlice: React.FC<PropsWithChildren<SlicePosition>> = ({
  first,
  last,
  children,
}) => {
  const styles = useStyles();
  return (
    <View
      style={[styles.clip, first && styles.clipFirst, last && styles.clipLast]}>
      <View
        style={[
          styles.card,
          first && styles.cardFirst,
          last && styles.cardLast,
        ]}
      />
      <View
        style={[styles.row, first && styles.rowFirst, last && styles.rowLast]}>
        {!first && <Divider inset />}
        {children}
      </View>
    </View>
  );
};
