import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back when the app comes to the foreground or leaves it. */
export const useAppStateChange = (
  onChange: (inForeground: boolean) => void,
  enabled = true,
): void => {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (!enabled) {
      return undefined;
    }
    const subscription = AppState.addEventListener('change', state =>
      handleChange(state === 'active'),
    );
    return () => subscription.remove();
  }, [enabled]);
};
