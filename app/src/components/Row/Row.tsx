import { compact } from 'es-toolkit';
import React, { type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

interface RowProps {
  leading?: ReactNode;
  title: string;
  caption?: ReactNode;
  /** Text, or anything else, at the right. A row to tap has a chevron. */
  trailing?: ReactNode;
  /** At the right, in bold. */
  figure?: string;
  destructive?: boolean;
  onPress?: () => void;
}

export const Row: React.FC<RowProps> = ({
  leading,
  title,
  caption,
  trailing,
  figure,
  destructive,
  onPress,
}) => {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Wrap spread style={styles.body}>
        <View style={styles.words}>
          <AppText variant="rowTitle" tone={destructive ? 'red' : 'ink'}>
            {title}
          </AppText>
          {typeof caption === 'string' ? (
            <AppText variant="caption" tone="muted">
              {caption}
            </AppText>
          ) : (
            caption
          )}
        </View>
        {typeof trailing === 'string' ? (
          <AppText tone="muted">{trailing}</AppText>
        ) : (
          trailing
        )}
        {figure ? <AppText variant="value">{figure}</AppText> : null}
      </Wrap>
    </>
  );
  return onPress ? (
    <Touchable
      label={
        figure
          ? null
          : compact([title, typeof caption === 'string' && caption]).join(', ')
      }
      onPress={() => onPress()}
      style={styles.row}>
      {content}
      <Icon name="chevron-right" size={12} tone="muted" />
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};
