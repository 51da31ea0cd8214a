import {
  DataTypes,
  type DataType,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

export type Column = ModelAttributeColumnOptions;

export type Table<Row extends object> = ModelStatic<Model<Row> & Row>;

// Functions, because Sequelize writes into the definitions that it is given.
const required = (type: DataType) => (): Column => ({ type, allowNull: false });

export const uuid = required(DataTypes.UUID);
export const text = required(DataTypes.TEXT);
export const flag = required(DataTypes.BOOLEAN);
export const integer = required(DataTypes.INTEGER);
export const bigint = required(DataTypes.BIGINT);
/** What a device computes with, so every value comes back bit for bit. */
export const double = required(DataTypes.DOUBLE);
export const json = required(DataTypes.JSONB);

export const key = (column: Column): Column => ({
  ...column,
  primaryKey: true,
});

export const nullable = (column: Column): Column => ({
  ...column,
  allowNull: true,
});

export const defineTable = <Row extends object>(
  sequelize: Sequelize,
  tableName: string,
  columns: Record<keyof Row, Column>,
) =>
  sequelize.define(tableName, columns, {
    tableName,
    underscored: true,
    // `updatedAt` is the device's stamp, which Sequelize would overwrite.
    timestamps: false,
  }) as Table<Row>;
