import type { Store } from '../services/repository';
import { isMissingFromSchema } from './failures';
import type { Sql } from './sql';

const IS_COPY = `
SELECT every(xmin = written_by AND location = database_location()) IS NOT TRUE
  AS "isCopy"
FROM database_identity`;

/**
 * A row of `database_identity` records where, and by which transaction, it was
 * written. In a copy, one of the two is no longer true of it.
 */
export const createIdentityStore = (sql: Sql): Store['identity'] => ({
  isCopy: async () => {
    try {
      const [{ isCopy }] = await sql.select<{ isCopy: boolean }>(IS_COPY);
      return isCopy;
    } catch (error) {
      // A restore is under way, or has brought an earlier schema.
      if (isMissingFromSchema(error)) {
        return true;
      }
      throw error;
    }
  },
  confirm: async () => {
    await sql.execute('DELETE FROM database_identity');
    await sql.execute('INSERT INTO database_identity DEFAULT VALUES');
  },
});
