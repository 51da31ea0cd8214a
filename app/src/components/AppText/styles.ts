import { mapValues } from 'es-toolkit';
import { makeStyles, typography } from '../../styles';
import { colorOf } from '../../styles/theme';

export const useStyles = makeStyles(() => ({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));

export const useToneStyles = makeStyles(theme =>
  mapValues({ ...theme.colors, ...theme.accents }, (_, tone) => ({
    color: colorOf(theme, tone),
  })),
);
