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
  onPress: () => void;
}

export const RadioRow: React.FC<RadioRowProps> = ({
  title,
  caption,
  ticked,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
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
