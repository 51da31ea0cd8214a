import React from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles';

export const Card: React.FC<ViewProps> = ({ style, ...viewProps }) => (
  <View style={[useStyles().card, style]} {...viewProps} />
);
