import React, {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard, View } from 'react-native';
import { OverlayContext } from '../../hooks/useOverlay';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Layer } from './Layer';
import { useStyles } from './styles';

interface Overlay {
  id: number;
  element: ReactElement;
}

/**
 * Stacks sheets and dialogs above the app. They are plain views, not native
 * modals, because iOS cannot present the share sheet, the file picker or a
 * second modal while one is closing.
 */
export const OverlayHost: React.FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const lastId = useRef(0);
  const [overlays, setOverlays] = useState<Overlay[]>([]);

  const open = useCallback(
    (element: ReactElement) => {
      const id = ++lastId.current;
      // Its Undo would lie over the sheet's own buttons.
      showSnackbar(null);
      Keyboard.dismiss();
      setOverlays(others => [...others, { id, element }]);
    },
    [showSnackbar],
  );

  const remove = useCallback(
    (id: number) =>
      setOverlays(all => all.filter(overlay => overlay.id !== id)),
    [],
  );

  return (
    <OverlayContext value={open}>
      <View
        aria-hidden={overlays.length > 0}
        collapsable={false}
        style={styles.app}>
        {children}
      </View>
      {overlays.map(({ id, element }, at) => (
        <Layer
          key={id}
          id={id}
          covered={at < overlays.length - 1}
          onGone={remove}>
          {element}
        </Layer>
      ))}
    </OverlayContext>
  );
};
