import React, {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { SnackbarContext, type ShowSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { Snackbar } from './Snackbar';
import { SnackbarFrame } from './SnackbarFrame';

interface Snack {
  id: number;
  message: string;
  onUndo?: () => void;
  onHide: () => void;
}

const NONE: readonly Snack[] = [];

/** A snackbar replaces the last one, but only another Undo replaces an Undo. */
export const SnackbarHost: React.FC<PropsWithChildren> = ({ children }) => {
  const lastId = useRef(0);
  const [snacks, setSnacks] = useState(NONE);
  const show = useCallback<ShowSnackbar>((message, onUndo) => {
    if (message === null) {
      setSnacks(NONE);
      return;
    }
    const id = ++lastId.current;
    const onHide = () =>
      setSnacks(shown => shown.filter(snack => snack.id !== id));
    setSnacks(shown => [
      { id, message, onUndo, onHide },
      ...shown.filter(snack => snack.onUndo && !onUndo),
    ]);
  }, []);
  // An Undo can be refused, as when a sync has removed its series meanwhile.
  const { run } = useTask(show);
  return (
    <SnackbarContext value={show}>
      {children}
      {snacks.length > 0 && (
        <SnackbarFrame>
          {snacks.map(({ id, message, onUndo, onHide }) => (
            <Snackbar
              key={id}
              message={message}
              onUndo={onUndo && (() => run(onUndo))}
              onHide={onHide}
            />
          ))}
        </SnackbarFrame>
      )}
    </SnackbarContext>
  );
};
