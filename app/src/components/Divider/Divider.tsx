import React, { memo } from 'react';
import { View } from 'react-native';
import { useStyles } from './styles';

interface DividerProps {
  inset?: boolean;
}

export const Divider: React.FC<DividerProps> = memo(({ inset }) => {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
});
