import { orderBy, uniqBy } from 'es-toolkit';
import type { ImportMemory } from '../../types/importMemory';
import type { SeriesDoc } from '../../types/seriesDoc';

type Memories = readonly ImportMemory[];

const MOST_LAYOUTS = 50;

const lastUsedFirst = (memories: Memories): Memories =>
  orderBy(memories, ['usedAt'], ['desc']);

/** Of two copies of one memory, and of too many, the last used stay. */
export const withMemories = (held: Memories, added: Memories): Memories =>
  uniqBy(lastUsedFirst([...added, ...held]), ({ id }) => id).slice(
    0,
    MOST_LAYOUTS,
  );

/** Keeps links to series that get new ids. */
export const withNewIds = (
  memories: Memories,
  newIds: ReadonlyMap<string, string>,
): Memories =>
  memories.map(memory =>
    memory.links.some(({ seriesId }) => newIds.has(seriesId ?? ''))
      ? {
          ...memory,
          links: memory.links.map(link => ({
            ...link,
            seriesId: newIds.get(link.seriesId ?? '') ?? link.seriesId,
          })),
        }
      : memory,
  );

/** Last used first, and without what is only about other or deleted series. */
export const memoriesAbout = (
  memories: Memories,
  docs: readonly SeriesDoc[],
): Memories => {
  const ids = new Set(docs.map(doc => doc.series.id));
  return lastUsedFirst(memories).flatMap(memory => {
    const links = memory.links.filter(
      ({ seriesId }) => seriesId === null || ids.has(seriesId),
    );
    return links.some(({ seriesId }) => seriesId) || !memory.mapping.used
      ? { ...memory, links }
      : [];
  });
};
