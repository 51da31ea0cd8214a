import React, {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { SnackbarContext, type ShowSnackbar } from '../../hooks/useSnackbar';
import { useTask } from '../../hooks/useTask';
import { Snackbar } from './Snackbar';

interface Snack {
  id: number;
  message: string;
  onUndo?: () => void;
}

export const SnackbarHost: React.FC<PropsWithChildren> = ({ children }) => {
  const lastId = useRef(0);
  const [snack, setSnack] = useState<Snack | null>(null);
  const show = useCallback<ShowSnackbar>(
    (message, onUndo) =>
      setSnack(
        message === null ? null : { id: ++lastId.current, message, onUndo },
      ),
    [],
  );
  const hide = useCallback(() => setSnack(null), []);
  // An Undo can be refused, as when a sync has removed its series meanwhile.
  const { run } = useTask(show);
  const undo = snack?.onUndo;
  return (
    <SnackbarContext value={show}>
      {children}
      {snack && (
        <Snackbar
          key={snack.id}
          message={snack.message}
          onUndo={undo && (() => run(undo))}
          onHide={hide}
        />
      )}
    </SnackbarContext>
  );
};
