export const byId = <Row extends { id: string }>(
  rows: Row[],
): Map<string, Row> => new Map(rows.map(row => [row.id, row]));

export const bySeries = <Row extends { seriesId: string }>(
  rows: Row[],
): Map<string, Row[]> => {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.seriesId);
    if (group) {
      group.push(row);
    } else {
      groups.set(row.seriesId, [row]);
    }
  }
  return groups;
};

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];
