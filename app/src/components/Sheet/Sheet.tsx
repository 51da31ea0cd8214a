import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayer } from '../../hooks/useLayer';
import { useOverlay } from '../../hooks/useOverlay';
import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { Scrim } from '../Scrim';
import { ScrollArea } from '../ScrollArea';
import { useStyles } from './styles';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Something has been typed, so closing asks first. */
  dirty?: boolean;
  /** False if the children hold a list, which scrolls by itself. */
  scrolls?: boolean;
}

const SLIDE = 240;

export const Sheet: React.FC<SheetProps> = ({
  title,
  footer,
  dirty,
  scrolls = true,
  children,
}) => {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const open = useOverlay();
  const { shown, close } = useLayer();
  const slide = useAnimatedStyle(() => ({
    opacity: Math.min(1, shown.get() * 3),
    transform: [{ translateY: (1 - shown.get()) * SLIDE }],
  }));

  const askToDiscard = () =>
    open(
      <ConfirmDialog
        title="Discard changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={close}
      />,
    );
  const dismiss = dirty ? askToDiscard : close;

  return (
    <>
      <Scrim onDismiss={dismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: top }]}>
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { paddingBottom: bottom }, slide]}>
          <View style={styles.bar}>
            <AppText
              role="heading"
              variant="sheetTitle"
              numberOfLines={2}
              style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="xmark" label="Close" onPress={dismiss} />
          </View>
          {scrolls ? (
            <ScrollArea contentContainerStyle={styles.fields}>
              {children}
            </ScrollArea>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
};
