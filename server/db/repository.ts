import { Transaction, type Sequelize } from 'sequelize';
import { ApiError } from '../services/apiError';
import type { Repository, Store, Work } from '../services/repository';
import { createAccessStore } from './accessStore';
import { isLostRace, isOutage } from './failures';
import { createIdentityStore } from './identityStore';
import { defineAccessModels } from './models/access';
import { defineRecordModels } from './models/records';
import { defineSeriesModels } from './models/series';
import { createRecordStore } from './recordStore';
import { createSeriesStore } from './seriesStore';
import { createSql } from './sql';

const MAX_RUNS = 5;

const reportOutage = (cause: unknown): never => {
  throw isOutage(cause) || isLostRace(cause)
    ? new ApiError('UNAVAILABLE', 'The database is away or busy.', { cause })
    : cause;
};

export const createRepository = (sequelize: Sequelize): Repository => {
  const accessModels = defineAccessModels(sequelize);
  const seriesModels = defineSeriesModels(sequelize);
  const recordModels = defineRecordModels(sequelize);

  const storeIn = (transaction?: Transaction): Store => {
    const sql = createSql(sequelize, transaction);
    return {
      ...createAccessStore(sql, accessModels),
      ...createSeriesStore(sql, seriesModels),
      ...createRecordStore(sql, recordModels),
      identity: createIdentityStore(sql),
    };
  };
  const plainStore = storeIn();

  // A row that does not exist yet cannot be locked, so two transactions can
  // both set out to add it. The loser runs again, and then finds it.
  const transact = async <Result>(work: Work<Result>): Promise<Result> => {
    for (let run = 1; ; run++) {
      try {
        return await sequelize.transaction(open => work(storeIn(open)));
      } catch (error) {
        if (run === MAX_RUNS || !isLostRace(error)) {
          throw error;
        }
      }
    }
  };

  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return {
    run: work => work(plainStore).catch(reportOutage),
    transaction: work => transact(work).catch(reportOutage),
    snapshot: work =>
      sequelize
        .transaction({ isolationLevel }, open => work(storeIn(open)))
        .catch(reportOutage),
  };
};
