import React, {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { LayerContext } from '../../hooks/useLayer';
import { useStyles } from './styles';

interface LayerProps extends PropsWithChildren {
  id: number;
  covered: boolean;
  onGone: (id: number) => void;
}

const OPEN_MS = 220;
const CLOSE_MS = 150;

export const Layer: React.FC<LayerProps> = ({
  id,
  covered,
  onGone,
  children,
}) => {
  const styles = useStyles();
  const shown = useSharedValue(0);
  const [closing, setClosing] = useState(false);

  useEffect(() => {
    if (!closing) {
      shown.set(withTiming(1, { duration: OPEN_MS }));
      return undefined;
    }
    shown.set(withTiming(0, { duration: CLOSE_MS }));
    const timer = setTimeout(() => onGone(id), CLOSE_MS);
    return () => clearTimeout(timer);
  }, [closing, id, onGone, shown]);

  const layer = useMemo(
    () => ({ shown, close: () => setClosing(true) }),
    [shown],
  );

  return (
    <LayerContext value={layer}>
      <View
        aria-hidden={covered || closing}
        collapsable={false}
        style={[styles.layer, closing && styles.closing]}>
        {children}
      </View>
    </LayerContext>
  );
};
