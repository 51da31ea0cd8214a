import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button ahead of whatever took it earlier. */
export const useBackButton = (onBack: () => void, enabled = true): void => {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [enabled]);
};
