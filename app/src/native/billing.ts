import type { BillingService } from '../services/types';

/** The publisher's store adapter, which docs/stores.md describes. */
export const billing: BillingService | null = null;
