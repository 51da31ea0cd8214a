import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  app: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
}));
