import { chooseFamily } from './choice';

it.each([
  [[10, 9.5, 9.4], false, 'seasonal', 'lowestError'],
  [[10, 9.5, null], false, 'holt', 'lowestError'],
  [[10, 5, 5 - 1e-12], false, 'holt', 'tie'],
  [[0, 0, 0], false, 'sma', 'tie'],
  [[10, 9.5, 9.01], true, 'sma', 'intermittent'],
  [[10, 9.5, 9], true, 'seasonal', 'lowestError'],
  [[10, 11, 12], true, 'sma', 'lowestError'],
])(
  'given MAEs %j and intermittent %s, chooses %s by %s',
  ([sma, holt, seasonal], intermittent, family, decidedBy) => {
    expect(
      chooseFamily({ sma, holt, seasonal }, { values: [100], intermittent }),
    ).toEqual({ family, decidedBy });
  },
);
