import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Message } from '../Message';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';

const LOOKS = {
  info: { accent: 'violet', icon: 'circle-info' },
  warning: { accent: 'amber', icon: 'triangle-exclamation' },
  error: { accent: 'red', icon: 'circle-exclamation' },
} as const;

interface NoticeProps extends PropsWithChildren {
  /** With no message there is no notice. */
  message: string | null | undefined;
  kind?: keyof typeof LOOKS;
  onDismiss?: () => void;
}

/** A message in place. Its children are what can be done about it. */
export const Notice: React.FC<NoticeProps> = ({
  message,
  kind = 'info',
  onDismiss,
  children,
}) => {
  const styles = useStyles();
  const { accent, icon } = LOOKS[kind];
  const backgroundColor = useTheme().accents[accent].tint;
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.icon}>
            <Icon name={icon} size={14} tone={accent} />
          </View>
          <Message
            role={kind === 'error' ? 'alert' : undefined}
            style={styles.message}>
            {message}
          </Message>
        </View>
        {children ? <Wrap>{children}</Wrap> : null}
      </View>
      {onDismiss && (
        <IconButton
          icon="xmark"
          label="Dismiss"
          on="tint"
          onPress={onDismiss}
        />
      )}
    </View>
  );
};
