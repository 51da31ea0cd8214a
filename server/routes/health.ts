import { Router } from 'express';
import type { Context } from '../services/types';
import { answer } from './answer';

export const healthRoutes = (context: Context): Router =>
  Router().get(
    '/health',
    answer(context, () => context.repository.run(store => store.ping())),
  );
