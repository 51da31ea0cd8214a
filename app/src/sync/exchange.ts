import { SYNC_LIMITS, type Account } from '@monthcast/domain';
import { groupBy, sumBy } from 'es-toolkit';
import { tallyOf } from '../records/marks';
import { cutOff, withLink } from '../series/link';
import type { Revision } from '../series/revision';
import { canEdit } from '../series/rights';
import type { Api } from '../services/api/client';
import { START_CURSOR, type Cursor } from '../services/storage/syncFormat';
import type { SeriesDoc } from '../types/seriesDoc';
import { displaced } from '../utils/displaced';
import { answersOf, applyAccountAnswer, applySeriesAnswer } from './applyPush';
import { noteSent } from './conflicts';
import {
  gatherPushes,
  listsOf,
  queuedCountOf,
  type PushPart,
} from './gatherPush';
import { mergePulledAccount, needsWhole, revisionsOfPull } from './mergePull';
import type { PageSizes } from './pageSizes';
import type { Replica } from './replica';
import { lowerStamps } from './stamps';
import type { Traffic } from './traffic';

interface Session {
  api: Pick<Api, 'pull' | 'push'>;
  account: Pick<Account, 'id' | 'cloudId'>;
  replica: Replica;
  traffic: Traffic;
  pageSizes: PageSizes;
}

interface Pass {
  /** The `latestStamp` of this sync's first pull. */
  latestStamp: number;
  lastTry: boolean;
}

const pullPage = (
  { api, account, pageSizes }: Session,
  { lastPulledAt, nextPage }: Cursor,
) => {
  const size = pageSizes.pull.records();
  const request = {
    cloudId: account.cloudId,
    since: lastPulledAt,
    page: nextPage ?? undefined,
    limit: size < SYNC_LIMITS.pullRecords ? size : undefined,
  };
  return pageSizes.pull.measure(
    size,
    () => api.pull(request),
    reply => reply.nextPage !== null,
  );
};

/** Resolves to the `latestStamp` of the last reply. */
const pull = async (session: Session): Promise<number> => {
  const { account, replica, traffic } = session;
  const noting = ({ seriesId, revise }: Revision): Revision => ({
    seriesId,
    revise: held => {
      traffic.note('pulled', seriesId);
      return revise(held);
    },
  });
  let seriesCount = 0;
  for (;;) {
    const from = replica.cursor();
    const reply = await pullPage(session, from);
    const { changes, accountRecords, latestStamp, cursor, nextPage } = reply;
    const incomplete = changes.some(pulled =>
      needsWhole(replica.doc(pulled.series.id), pulled, account.id),
    );
    if (incomplete && from.lastPulledAt > 0) {
      replica.moveCursor(START_CURSOR);
      continue;
    }
    if (accountRecords) {
      traffic.note('pulled', account.id);
      replica.putAccountDoc(
        mergePulledAccount(replica.accountDoc(), accountRecords, latestStamp),
      );
    }
    await replica.revise(revisionsOfPull(reply, account.id).map(noting));
    await replica.checkpoint();
    replica.moveCursor({ lastPulledAt: cursor, nextPage });
    if (nextPage === null) {
      return latestStamp;
    }
    seriesCount += changes.length;
    replica.report({ phase: 'pull', seriesCount });
  }
};

const changeEach = (
  replica: Replica,
  docs: readonly SeriesDoc[],
  change: (doc: SeriesDoc) => SeriesDoc,
): void => replica.put(displaced(docs.map(change), docs));

/** A joined series from a backup, which a whole pull has not brought. */
const isNoLongerJoined = ({ link, restoredAs }: SeriesDoc, accountId: string) =>
  restoredAs !== null &&
  link?.accountId === accountId &&
  link.role === 'editor';

const recordCountOf = (parts: PushPart[]): number =>
  sumBy(parts, part => part.records.length);

const pushOnce = async (
  { api, account, replica, traffic, pageSizes }: Session,
  parts: PushPart[],
  pass: Pass,
): Promise<void> => {
  const { id: accountId, cloudId } = account;
  const partsOf = groupBy(parts, part => part.docId);
  const docIds = Object.keys(partsOf);
  docIds.forEach(id => traffic.note('pushed', id));
  // Stored first: if the reply is lost, a later deletion must still be sent.
  changeEach(
    replica,
    docIds.flatMap(id => replica.doc(id) ?? []),
    doc =>
      partsOf[doc.series.id].reduce(noteSent, withLink(doc, { sent: true })),
  );
  replica.putAccountDoc(
    (partsOf[accountId] ?? []).reduce(noteSent, replica.accountDoc()),
  );
  await replica.checkpoint();

  const since = replica.cursor().lastPulledAt;
  const reply = await pageSizes.push.measure(recordCountOf(parts), () =>
    api.push({ cloudId, since, ...listsOf(parts) }),
  );
  const revisions: Revision[] = [];
  answersOf(parts, reply, accountId).forEach((answer, docId) => {
    if (docId === accountId) {
      replica.putAccountDoc(applyAccountAnswer(replica.accountDoc(), answer));
    } else {
      revisions.push({
        seriesId: docId,
        revise: held => applySeriesAnswer(held, answer, { ...pass, accountId }),
      });
    }
  });
  await replica.revise(revisions);
  await replica.checkpoint();
  if (reply.cursor !== null) {
    replica.moveCursor({ lastPulledAt: reply.cursor, nextPage: null });
  }
};

const countToSend = (doc: SeriesDoc, accountId: string): number =>
  doc.link && canEdit(doc, accountId) ? queuedCountOf(doc) : 0;

const totalToSend = ({ account, replica }: Session): number =>
  sumBy(replica.docs(), doc => countToSend(doc, account.id)) +
  tallyOf(replica.accountDoc()).pending;

const push = async (
  session: Session,
  cap: number,
  pass: Pass,
): Promise<void> => {
  const { account, replica, pageSizes } = session;
  const isQueued = (doc: SeriesDoc) => countToSend(doc, account.id) > 0;
  const queued = replica.docs().filter(isQueued);
  changeEach(replica, queued, doc => lowerStamps(doc, cap));
  replica.putAccountDoc(lowerStamps(replica.accountDoc(), cap));

  const total = totalToSend(session);
  const read = (id: string) => {
    if (id === account.id) {
      return replica.accountDoc();
    }
    const doc = replica.doc(id);
    return doc && isQueued(doc) ? doc : undefined;
  };
  const docIds = [...queued.map(doc => doc.series.id), account.id];
  let sent = 0;
  for (const parts of gatherPushes(docIds, read, pageSizes.push.records)) {
    replica.report({ phase: 'push', sent: Math.min(sent, total), total });
    await pushOnce(session, parts, pass);
    sent += recordCountOf(parts);
  }
};

/**
 * Pulls, then pushes. The second round is the one retry of what the server sent
 * back for a fault that the device can mend; it takes newer edits along.
 */
export const exchangeChanges = async (session: Session): Promise<void> => {
  const { account, replica } = session;
  const latestStamp = await pull(session);
  changeEach(replica, replica.docs(), doc =>
    isNoLongerJoined(doc, account.id) ? cutOff(doc) : doc,
  );
  await push(session, latestStamp, { latestStamp, lastTry: false });
  if (totalToSend(session) > 0) {
    await push(session, await pull(session), { latestStamp, lastTry: true });
  }
};
