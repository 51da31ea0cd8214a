import React, { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from '../AppText';

interface MessageProps extends React.ComponentProps<typeof AppText> {
  children: string;
}

/** Text that a screen reader speaks as soon as it appears. */
export const Message: React.FC<MessageProps> = ({ children, ...textProps }) => {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(children);
    }
  }, [children]);
  return (
    <AppText aria-live="polite" {...textProps}>
      {children}
    </AppText>
  );
};
