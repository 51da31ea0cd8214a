import React from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayer } from '../../hooks/useLayer';
import { useTask } from '../../hooks/useTask';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconDisc } from '../IconDisc';
import { Notice } from '../Notice';
import { Scrim } from '../Scrim';
import { useStyles } from './styles';

interface ConfirmDialogProps {
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog stays until this is done, and shows why if it fails. */
  onConfirm: () => unknown;
}

export const ConfirmDialog: React.FC<ConfirmDialogProps> = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = true,
  onConfirm,
}) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { shown, close } = useLayer();
  const { run, busy, error } = useTask();
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));

  const confirm = () =>
    run(async () => {
      await onConfirm();
      close();
    });
  const cancel = () => {
    if (!busy) {
      close();
    }
  };

  return (
    <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
      <Scrim onDismiss={cancel} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={[styles.dialog, fade]}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.words}>
            <IconDisc
              icon="triangle-exclamation"
              accent={destructive ? 'red' : 'amber'}
              size={50}
            />
            <AppText
              role="heading"
              variant="section"
              align="center"
              style={styles.text}>
              {title}
            </AppText>
            <AppText tone="muted" align="center" style={styles.text}>
              {message}
            </AppText>
          </View>
          <Notice kind="error" message={error} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            busy={busy}
            onPress={confirm}
          />
          <Button
            label={cancelLabel}
            variant="secondary"
            disabled={busy}
            onPress={cancel}
          />
        </ScrollView>
      </Animated.View>
    </View>
  );
};
