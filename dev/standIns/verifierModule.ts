import { createReceiptStandIn } from './receipts';

/** The pretend store in the form that RECEIPT_VERIFIER names. */
export const { verify } = createReceiptStandIn();
