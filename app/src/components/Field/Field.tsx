import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Message } from '../Message';
import { useStyles } from './styles';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Unlike an error, it does not keep the form from being saved. */
  warning?: string;
  error?: string;
}

/** A control with its label above, and its error, warning or hint below. */
export const Field: React.FC<PropsWithChildren<FieldProps>> = ({
  label,
  hint,
  warning,
  error,
  children,
}) => {
  const styles = useStyles();
  const message = error || warning;
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {message ? (
        <Message role="alert" variant="caption" tone={error ? 'red' : 'amber'}>
          {message}
        </Message>
      ) : null}
      {hint && !message ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
};
