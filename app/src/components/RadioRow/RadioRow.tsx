import React from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface RadioRowProps {
  title: string;
  caption?: string;
  ticked: boolean;
  /** A checkbox is one of several that can be ticked together. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export const RadioRow: React.FC<RadioRowProps> = ({
  title,
  caption,
  ticked,
  role = 'radio',
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={ticked}
      label={caption ? `${title}, ${caption}` : title}
      onPress={() => onPress()}
      style={styles.row}>
      <Tick ticked={ticked} />
      <View style={styles.words}>
        <AppText variant="rowTitle">{title}</AppText>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
};
