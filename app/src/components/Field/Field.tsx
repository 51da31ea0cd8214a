import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Message } from '../Message';
import { useStyles } from './styles';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error below. */
export const Field: React.FC<PropsWithChildren<FieldProps>> = ({
  label,
  hint,
  error,
  children,
}) => (
  <View style={useStyles().field}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error ? (
      <Message role="alert" variant="caption" tone="red">
        {error}
      </Message>
    ) : null}
    {hint && !error ? (
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
    ) : null}
  </View>
);
