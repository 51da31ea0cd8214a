import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';

/** One IPv6 customer has a whole subnet, which is counted as one. */
export const networkOf = ({ ip = '' }: Request): string => ipKeyGenerator(ip);
