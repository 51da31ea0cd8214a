import { pathToFileURL } from 'node:url';
import type { ReceiptVerifier } from './services/types';

/** Loads the operator's module. A relative path starts at the working folder. */
export const loadVerifier = async (path: string): Promise<ReceiptVerifier> => {
  const loaded = await import(pathToFileURL(path).href).catch(cause => {
    throw new Error(`RECEIPT_VERIFIER could not be loaded: ${cause}`, {
      cause,
    });
  });
  // A CommonJS module's exports may show only under `default`.
  const verifier = loaded.verify ? loaded : loaded.default;
  if (typeof verifier?.verify !== 'function') {
    throw new Error('RECEIPT_VERIFIER must export a function named verify.');
  }
  return verifier;
};
