import { chooseFamily } from './choice';

const FAMILIES = ['sma', 'holt', 'seasonal'];

it.each([
  [[10, 9.5, 9.4], [], false, 'seasonal', 'lowestError'],
  [[10, 9.5], [], false, 'holt', 'lowestError'],
  [[10, 5, 5 - 1e-12], [], false, 'holt', 'tie'],
  [[0, 0, 0], [], false, 'sma', 'tie'],
  [[10, 5, 9], ['holt'], false, 'seasonal', 'lowestError'],
  [[10, 9.5, 9.01], [], true, 'sma', 'intermittent'],
  [[10, 9.5, 9.01], ['sma'], true, 'sma', 'intermittent'],
  [[10, 9.5, 9], [], true, 'seasonal', 'lowestError'],
  [[10, 11, 12], [], true, 'sma', 'lowestError'],
])(
  'given MAEs %j, strays %j and intermittent %s, chooses %s by %s',
  (maes, strays, intermittent, family, decidedBy) => {
    const finalists = maes.map((mae, at) => ({
      family: FAMILIES[at],
      mae,
      strayed: strays.includes(FAMILIES[at]),
    }));
    expect(chooseFamily(finalists, { values: [100], intermittent })).toEqual({
      family,
      decidedBy,
    });
  },
);
