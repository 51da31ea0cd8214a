import { Router } from 'express';
import type { Context } from '../services/types';
import { answer } from './answer';

/** Every call passes `checkDatabase`, so there is nothing left to check. */
export const healthRoutes = (context: Context): Router =>
  Router().get(
    '/health',
    answer(context, async () => {}),
  );
