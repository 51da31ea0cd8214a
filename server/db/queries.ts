import {
  Transaction,
  type FindOptions,
  type Model,
  type ModelStatic,
  type Utils,
  type WhereOptions,
} from 'sequelize';
import type { Table } from './models/columns';
import type { Sql } from './sql';

type Changes<Row> = { [Name in keyof Row]?: Row[Name] | Utils.Fn };

/** A model's queries, bound to the transaction and giving plain rows. */
export const queriesOf = <Row extends object>(
  { transaction }: Sql,
  table: Table<Row>,
) => {
  const model: ModelStatic<Model> = table;
  const find = async (where: WhereOptions<Row>, options?: FindOptions<Row>) =>
    (await model.findAll({
      ...options,
      where,
      transaction,
      raw: true,
    })) as Row[];
  return {
    find,
    findOne: async (...query: Parameters<typeof find>): Promise<Row | null> =>
      (await find(...query)).at(0) ?? null,
    update: async (where: WhereOptions<Row>, changes: Changes<Row>) => {
      await model.update(changes, { where, transaction, validate: false });
    },
    remove: async (where: WhereOptions<Row>) => {
      await model.destroy({ where, transaction });
    },
  };
};

// The weaker of the two update locks: it lets rows that refer to these be added.
export const LOCKED = { lock: Transaction.LOCK.NO_KEY_UPDATE };

export const LOCKED_IN_ORDER = { ...LOCKED, order: ['id'] };
