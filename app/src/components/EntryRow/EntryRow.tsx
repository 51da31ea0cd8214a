import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Message } from '../Message';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface EntryRowProps extends PropsWithChildren {
  title: ReactNode;
  cell: ReactNode;
  error: string | null;
}

/** A value to type, with what it is at the left and any messages under it. */
export const EntryRow: React.FC<EntryRowProps> = ({
  title,
  cell,
  error,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Wrap spread>
        <View style={styles.title}>{title}</View>
        {cell}
      </Wrap>
      {error ? (
        <Message role="alert" variant="caption" tone="red" align="right">
          {error}
        </Message>
      ) : null}
      {children}
    </View>
  );
};
