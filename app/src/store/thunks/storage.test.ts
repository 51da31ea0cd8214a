import { LIMITS } from '@monthcast/domain';
import fc from 'fast-check';
import {
  addSeries,
  createDeviceServices,
  createMemoryStorage,
  docsOf,
  importInto,
  launch,
  setValue,
} from '../../../../test/standIns/device';
import { newDoc, setValues } from '../../series/edits';
import { putAccountRecords } from '../../series/group/records';
import { selectAccountDoc } from '../selectors/ownership';
import { seriesPut } from '../slices/seriesSlice';
import { editAccount } from './accountDoc';
import { deleteSeries } from './series';
import { openStorage, saveNow } from './storage';

const failing = (storage, when) => {
  storage.beforeCall = (method, keys) => {
    if (when(method, keys)) {
      throw new Error('Disk full');
    }
  };
};

const restart = async device => {
  device.services.storage.beforeCall = () => {};
  return launch(device.services);
};

const launchWithTwo = async () => {
  const device = await launch();
  const ids = [
    addSeries(device, 'Tea', [1, null, 0, 1e15]),
    addSeries(device, 'Cake', [0.001]),
  ];
  await device.dispatch(saveNow());
  return { device, ids, storage: device.services.storage };
};

test('every edit is stored unasked, and opens again as it was', async () => {
  const { device, ids } = await launchWithTwo();
  setValue(device, ids[0], '2023-10', 7.25);
  await new Promise(setImmediate);
  expect(docsOf(await restart(device))).toEqual(docsOf(device));
});

test('saving a value writes that series alone', async () => {
  const { device, ids, storage } = await launchWithTwo();
  storage.beforeCall = jest.fn();
  setValue(device, ids[1], '2024-02', 5);
  await device.dispatch(saveNow());
  expect(storage.beforeCall.mock.calls).toEqual([
    ['setMany', [`series:${ids[1]}`]],
  ]);
});

test('a failed write is shown and reported once, and the next one covers it', async () => {
  const { device, ids, storage } = await launchWithTwo();
  failing(storage, method => method === 'setMany');
  setValue(device, ids[0], '2024-02', 5);
  expect(await device.dispatch(saveNow())).toBe(false);
  expect(device.getState().storage.saveFailed).toBe(true);
  expect(device.services.reports).toHaveLength(1);

  failing(storage, () => false);
  setValue(device, ids[1], '2024-02', 6);
  expect(await device.dispatch(saveNow())).toBe(true);
  expect(device.getState().storage.saveFailed).toBe(false);
  expect(docsOf(await restart(device))).toEqual(docsOf(device));
});

test.each([
  ['damaged', text => text.slice(0, -9)],
  ['damaged', text => text.replace('[1,null', '[-1,null')],
  ['damaged', () => ''],
  ['newerVersion', text => text.replace('"version":2', '"version":3')],
  ['newerVersion', text => text.replace('"link"', '"notes":[],"link"')],
])(
  'a %s entry is reported and never overwritten, and the others open',
  async (reason, spoil) => {
    const { device, ids, storage } = await launchWithTwo();
    const [, tea] = docsOf(device);
    const key = `series:${ids[0]}`;
    const spoiled = spoil(storage.entries.get(key));
    storage.entries.set(key, spoiled);

    const reopened = await restart(device);
    expect(reopened.getState().storage.unreadable).toEqual([reason]);
    expect(docsOf(reopened).map(doc => doc.series.name)).toEqual(['Cake']);

    // The series comes back, as from a backup, and is later deleted.
    reopened.dispatch(seriesPut([tea]));
    await reopened.dispatch(saveNow());
    const recovered = await restart(device);
    expect(docsOf(recovered)).toContainEqual(tea);
    recovered.dispatch(deleteSeries([ids[0]]));
    await recovered.dispatch(saveNow());
    expect(docsOf(await restart(device))).toHaveLength(1);
    expect(storage.entries.get(key)).toBe(spoiled);
  },
);

test('an entry that fails to read spares the others, and is merged once it reads again', async () => {
  const { device, ids, storage } = await launchWithTwo();
  const [, olderCopy] = docsOf(device);
  setValue(device, ids[0], '2024-02', 22);
  await device.dispatch(saveNow());

  failing(
    storage,
    (method, keys) => method === 'getMany' && keys.includes(`series:${ids[0]}`),
  );
  const hampered = await launch(device.services);
  expect(docsOf(hampered)).toHaveLength(1);
  hampered.dispatch(seriesPut([olderCopy]));
  setValue(hampered, ids[0], '2024-05', 55);
  await hampered.dispatch(saveNow());

  expect(docsOf(await restart(device))[1].observations.values).toEqual([
    1, 22, 0, 1e15, 55,
  ]);
});

test('storage that cannot be opened is left alone until it can', async () => {
  const { device, storage } = await launchWithTwo();
  failing(storage, method => method === 'getAllKeys');
  const hampered = await launch(device.services);
  expect(hampered.getState().storage.status).toBe('failed');
  failing(storage, () => false);
  await hampered.dispatch(openStorage());
  expect(docsOf(hampered)).toEqual(docsOf(device));
});

test('a write of more series than a batch holds is whole or absent, wherever it is killed', async () => {
  const docs = Array.from({ length: 1100 }, (_, at) =>
    newDoc(
      {
        id: crypto.randomUUID(),
        name: `Item ${at}`,
        unit: '',
        startMonth: '2024-01',
        technique: 'auto',
      },
      1,
    ),
  );
  // Too long for a pack, so that each takes a key.
  const lengthen = setValues(
    'observations',
    ['1990-01', '2024-01'].map(month => ({ month, value: 1 })),
  );
  const counts = [];
  for (let writesLeft = 0; writesLeft <= 5; writesLeft++) {
    const storage = createMemoryStorage();
    const device = await launch(createDeviceServices({ storage }));
    let writes = 0;
    failing(
      storage,
      (_method, keys) => keys.length > 999 || ++writes > writesLeft,
    );
    device.dispatch(seriesPut(docs.map(doc => lengthen(doc, 1))));
    await device.dispatch(saveNow());

    const reopened = await restart(device);
    counts.push(docsOf(reopened).length);
    // A later edit must not be undone by what the killed write left behind.
    reopened.dispatch(deleteSeries([docs[1099].series.id]));
    await reopened.dispatch(saveNow());
    expect(docsOf(await restart(device))).toHaveLength(docsOf(reopened).length);
  }
  expect(counts).toEqual([0, 0, 0, 0, 1100, 1100]);
});

test('a write that removes one series and changes another does both or neither', async () => {
  const seen = [];
  for (let writesLeft = 0; writesLeft <= 3; writesLeft++) {
    const { device, ids, storage } = await launchWithTwo();
    let writes = 0;
    failing(storage, () => ++writes > writesLeft);
    device.dispatch(deleteSeries([ids[0]]));
    setValue(device, ids[1], '2024-01', 5);
    await device.dispatch(saveNow());

    const docs = docsOf(await restart(device));
    seen.push(docs.map(doc => doc.observations.values[0]));
  }
  expect(seen).toEqual([[0.001, 1], [0.001, 1], [0.001, 1], [5]]);
});

describe('with series in packs', () => {
  const launchWithMany = async () => {
    const device = await launch();
    const items = Array.from({ length: 70 }, (_, at) => ({
      name: `Item ${at}`,
      values: [at],
    }));
    await importInto(device, items);
    const { storage } = device.services;
    const keysOf = prefix =>
      [...storage.entries.keys()].filter(key => key.startsWith(prefix));
    const ids = docsOf(device).map(doc => doc.series.id);
    await device.dispatch(saveNow());
    return { device, storage, keysOf, ids };
  };

  test('a value is still saved alone, until much of its pack has changed', async () => {
    const { device, storage, keysOf, ids } = await launchWithMany();
    const written = [];
    for (const id of ids.slice(0, 5)) {
      storage.beforeCall = (_method, keys) => written.push(keys);
      setValue(device, id, '2024-02', 5);
      await device.dispatch(saveNow());
    }

    expect(written.slice(0, 4)).toEqual(
      ids.slice(0, 4).map(id => [`series:${id}`]),
    );
    expect([keysOf('pack:').length, keysOf('series:').length]).toEqual([2, 6]);
  });

  test('a restart shows the last state that was saved, after any run of changes and failures', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(6), fc.nat(7), fc.nat(12)), { minLength: 20 }),
        async steps => {
          const start = await launchWithMany();
          let { device } = start;
          let undo = () => {};
          let saved = docsOf(device);
          for (const [action, item, writesLeft] of steps) {
            const { id, name } = docsOf(device)[item].series;
            let writes = 0;
            failing(start.storage, () => ++writes > writesLeft);
            const importing = values => importInto(device, [{ name, values }]);
            await [
              async () => setValue(device, id, '2024-01', writesLeft),
              async () => setValue(device, id, '2024-03', null),
              async () => device.dispatch(deleteSeries([id])),
              async () => (undo = await importing([7, 8, 9])),
              async () => device.dispatch(undo),
              () => importing(Array(400).fill(writesLeft)),
              async () => ([device, undo] = [await restart(device), () => {}]),
            ]
              [action]()
              .catch(error => expect(error.name).toBe('Refusal'));
            if (await device.dispatch(saveNow())) {
              saved = docsOf(device);
            }
            const storage = createMemoryStorage(
              Object.fromEntries(start.storage.entries),
            );
            const shown = docsOf(
              await launch(createDeviceServices({ storage })),
            );
            expect(shown).toEqual(saved);
          }
        },
      ),
      { seed: 1, numRuns: 12 },
    ));

  test('a damaged series spares the rest of its pack, and stays as it was', async () => {
    const { device, storage, keysOf, ids } = await launchWithMany();
    const [key] = keysOf('pack:');
    storage.entries.set(key, storage.entries.get(key).replace('[3]', '[-3]'));

    const reopened = await restart(device);
    reopened.dispatch(deleteSeries([ids[0]]));
    await reopened.dispatch(saveNow());

    expect(reopened.getState().storage.unreadable).toEqual(['damaged']);
    expect(docsOf(await restart(device))).toHaveLength(68);
    expect(storage.entries.get(key)).toContain('[-3]');
  });

  test('a pack that fails to read for one start is merged with what came meanwhile', async () => {
    const { device, storage, keysOf, ids } = await launchWithMany();
    const [packed] = docsOf(device);
    const [key] = keysOf('pack:');
    failing(storage, (_method, keys) => keys.includes(key));
    const hampered = await launch(device.services);
    hampered.dispatch(seriesPut([newDoc(packed.series, 1)]));
    setValue(hampered, ids[0], '2024-02', 22);
    await hampered.dispatch(saveNow());

    const docs = docsOf(await restart(device));

    expect([docs.length, docs[0].observations.values]).toEqual([70, [0, 22]]);
  });
});

test('opening writes nothing', async () => {
  const { device, storage } = await launchWithTwo();
  failing(storage, method => /set|remove/.test(method));

  const reopened = await launch(device.services);

  expect(await reopened.dispatch(saveNow())).toBe(true);
  expect(docsOf(reopened)).toEqual(docsOf(device));
});

test('an account full of groups fits Android’s entries, and one change writes one', async () => {
  const device = await launch();
  const { storage } = device.services;
  const groupId = crypto.randomUUID();
  const members = Array.from({ length: LIMITS.groupMembers }, () => ({
    groupId,
    memberId: crypto.randomUUID(),
    factor: 1,
  }));
  const put = (kind, records) =>
    device.dispatch(editAccount(putAccountRecords(kind, records)));
  put('groups', [{ id: groupId, name: 'Profit', unit: '' }]);
  put('groupMembers', members);
  await device.dispatch(saveNow());
  storage.beforeCall = jest.fn();

  put('groupMembers', [{ ...members[7], factor: -1 }]);
  await device.dispatch(saveNow());

  expect(storage.beforeCall.mock.calls).toEqual([
    ['setMany', [expect.stringMatching(/^account:device:/)]],
  ]);
  const sizes = [...storage.entries.values()].map(text => text.length);
  expect(Math.max(...sizes)).toBeLessThan(100_000);
  const { groups, groupMembers } = selectAccountDoc(
    (await restart(device)).getState(),
  );
  expect([groups.length, groupMembers.length]).toEqual([1, 20_000]);
  expect(groupMembers.filter(({ factor }) => factor < 0)).toMatchObject([
    { memberId: members[7].memberId },
  ]);
  expect(() =>
    put('groupMembers', [{ ...members[0], memberId: crypto.randomUUID() }]),
  ).toThrow('at most 20,000 group members');
});
