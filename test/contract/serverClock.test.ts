import { without } from 'es-toolkit';
import { anObservation } from '../../dev/api/records';
import { NESTED_KINDS } from '../../server/services/nestedKinds';
import { BACKENDS, serverForEachTest, START_TIME } from '../standIns/server';
import { oneOfEach } from './samples';
import { DAY_MS, ownedSeries, sharedSeries, statusesOf } from './support';

const AHEAD = START_TIME + DAY_MS + 60_000;

describe.each(BACKENDS)("the server's clock on %s", backend => {
  const server = serverForEachTest(backend);
  const whileAhead = async work => {
    server.clock.advance(DAY_MS);
    await work();
    server.clock.advance(-DAY_MS);
  };
  const edit = async (user, id, updatedAt) => {
    const observations = [anObservation(id, 0, { updatedAt })];
    return (await user.push({ observations })).observations[0].status;
  };

  it('sets the latest stamp 60 s ahead, and says so in every reply', async () => {
    const { owner, id, cursor } = await ownedSeries(server);
    server.clock.advance(1000);
    const replies = [
      await owner.pull(),
      await owner.pull(cursor),
      await owner.push({}),
    ];
    const latest = START_TIME + 61_000;
    expect(replies.map(reply => reply.latestStamp)).toEqual([
      latest,
      latest,
      latest,
    ]);
    expect(await edit(owner, id, latest + 1)).toBe('clock');
    expect(await edit(owner, id, latest)).toBe('applied');
  });

  it('fault 47: takes edits and deletions of what it stored while ahead', async () => {
    const { owner, series, id } = await ownedSeries(server);
    const everything = (updatedAt, deleted) => ({
      series: [{ ...series, updatedAt }],
      ...oneOfEach(
        id,
        0,
        { updatedAt, deleted },
        without(NESTED_KINDS, 'savedForecasts'),
      ),
    });
    await whileAhead(() => owner.push(everything(AHEAD, false)));

    for (const step of [1, 2, 3]) {
      expect(await edit(owner, id, AHEAD + step + 1)).toBe('clock');
      const records = everything(AHEAD + step, step === 3);
      const reply = await owner.push(records);
      const results = Object.keys(records).flatMap(kind => reply[kind]);
      expect(new Set(statusesOf(results))).toEqual(new Set(['applied']));
      expect(reply.latestStamp).toBe(AHEAD + step + 1);
    }
  });

  it('fault 47: takes them from every member, also one who joins later', async () => {
    const { owner, editor, id, shareCode } = await sharedSeries(server);
    await whileAhead(() => edit(editor, id, AHEAD));
    expect((await owner.pull()).latestStamp).toBe(AHEAD + 1);
    expect(await edit(owner, id, AHEAD + 1)).toBe('applied');
    expect(await edit(editor, id, AHEAD + 2)).toBe('applied');

    const joiner = await server.subscriber();
    await joiner.join(shareCode);
    expect(await edit(joiner, id, AHEAD + 3)).toBe('applied');
  });

  it('fault 47: gives no lead to an account that wrote nothing while it was ahead', async () => {
    const busy = await ownedSeries(server);
    const idle = await ownedSeries(server);
    await whileAhead(async () => {
      await edit(busy.owner, busy.id, AHEAD);
      await idle.owner.pull();
    });
    expect(await edit(idle.owner, idle.id, AHEAD)).toBe('clock');
  });
});
