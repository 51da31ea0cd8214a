import React from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './styles';

interface WrapProps extends ViewProps {
  /** Pushes the children to both ends of the line. */
  spread?: boolean;
  /** Spaces them as cards, at one height. */
  cards?: boolean;
}

/** A line that breaks when long names or large text need the room. */
export const Wrap: React.FC<WrapProps> = ({
  spread,
  cards,
  style,
  ...viewProps
}) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.wrap,
        spread && styles.spread,
        cards && styles.cards,
        style,
      ]}
      {...viewProps}
    />
  );
};
