import type { Links } from '../../services/types';
import type { AppThunk } from '../types';

export const getLinks =
  (): AppThunk<Links> =>
  (_dispatch, _getState, { services }) =>
    services.links;
