import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import type { IconName } from '../Icon/Icon';
import { IconDisc } from '../IconDisc/IconDisc';
import { Tick } from '../Tick';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface RadioRowProps extends PropsWithChildren {
  /** With one, the tick moves to the end. */
  icon?: IconName;
  title: string;
  caption?: string;
  ticked: boolean;
  /** A checkbox is one of several that can be ticked together. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export const RadioRow: React.FC<RadioRowProps> = ({
  icon,
  children,
  title,
  caption,
  ticked,
  role = 'radio',
  onPress,
}) => {
  const styles = useStyles();
  return (
    <>
      <Touchable
        role={role}
        aria-checked={ticked}
        label={caption ? `${title}, ${caption}` : title}
        onPress={() => onPress()}
        style={styles.row}>
        {icon ? (
          <IconDisc icon={icon} accent="cyan" size={36} />
        ) : (
          <Tick ticked={ticked} />
        )}
        <View style={styles.words}>
          <AppText variant="rowTitle">{title}</AppText>
          {caption ? (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          ) : null}
        </View>
        {icon && <Tick ticked={ticked} />}
      </Touchable>
      {children}
    </>
  );
};
