import type { PushResult, RecordsByKind } from '@monthcast/domain';
import { distinct } from '../collections';
import type { ChildKind } from '../repository';
import type { SeriesWrite } from '../seriesWrite';
import { CHILD_RULES } from './childRules';
import type { Entries } from './entries';
import { takesRoom, verdictOn } from './verdict';

const keyOf = ({ seriesId, id }: RecordsByKind[ChildKind]) => seriesId + id;

const refusalFor = (write: SeriesWrite, seriesId: string) => {
  const membership = write.ownMembership(seriesId);
  const series = write.seriesOf(seriesId);
  if (membership && (membership.endReason || series?.deleted)) {
    return 'gone';
  }
  // A stranger is told the same whether or not the series exists.
  return membership && series ? null : 'noSeries';
};

export const pushChildren = async <Kind extends ChildKind>(
  write: SeriesWrite,
  kind: Kind,
  entries: Entries<RecordsByKind[Kind]>,
): Promise<PushResult<RecordsByKind[Kind]>[]> => {
  const table = write.store.children[kind];
  const allowed = entries.records.filter(
    ({ seriesId }) => !refusalFor(write, seriesId),
  );
  const matching = await table.findMatching(
    allowed.filter(({ seriesId }) => !write.isNew(seriesId)),
  );
  const stored = new Map(matching.map(record => [keyOf(record), record]));

  const growing = distinct(
    allowed
      .filter(record => takesRoom(record, stored.get(keyOf(record))))
      .map(({ seriesId }) => seriesId),
  );
  const counts = await table.usage(growing);
  const usages = new Map(growing.map((id, index) => [id, counts[index]]));

  const applied = new Map<string, RecordsByKind[Kind]>();
  const results = entries.judge(record => {
    const status = refusalFor(write, record.seriesId);
    if (status) {
      return { status };
    }
    const key = keyOf(record);
    const result = verdictOn(record, applied.get(key) ?? stored.get(key), {
      now: write.now,
      usage: usages.get(record.seriesId),
      quota: CHILD_RULES[kind].quota,
    });
    if (result.status === 'applied') {
      applied.set(key, record);
    }
    return result;
  });
  write.putChildren(kind, [...applied.values()]);
  return results;
};
