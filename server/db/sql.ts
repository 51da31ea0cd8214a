import { QueryTypes, type Sequelize, type Transaction } from 'sequelize';

/** Runs statements that the models cannot express, in one transaction or none. */
export interface Sql {
  transaction: Transaction | undefined;
  select<Row extends object>(text: string, bind?: unknown[]): Promise<Row[]>;
  execute(text: string, bind?: unknown[]): Promise<void>;
}

export const createSql = (
  sequelize: Sequelize,
  transaction?: Transaction,
): Sql => ({
  transaction,
  select: <Row extends object>(text: string, bind?: unknown[]) =>
    sequelize.query<Row>(text, { bind, transaction, type: QueryTypes.SELECT }),
  execute: async (text, bind) => {
    await sequelize.query(text, { bind, transaction });
  },
});

/** Spares the database a statement about no rows. */
export const unlessEmpty =
  <Item, Rest extends unknown[], Row>(
    statement: (items: Item[], ...rest: Rest) => Promise<Row[]>,
  ) =>
  async (items: Item[], ...rest: Rest): Promise<Row[]> =>
    items.length > 0 ? statement(items, ...rest) : [];
