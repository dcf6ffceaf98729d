/**
 * Returns a SELECT list that aliases each column of an EntitySchema to its property name.
 * Per-request queries use it because TypeORM's query builder costs more CPU than the query.
 */
export const buildColumnList = ({options: {tableName, columns}}) =>
  Object.entries(columns)
    .map(
      ([property, column]) =>
        `${tableName}.${column.name ?? property} AS "${property}"`,
    )
    .join(', ');
