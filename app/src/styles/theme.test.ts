import { darkTheme, lightTheme } from './theme';

const channelsOf = hex =>
  hex.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

const luminanceOf = channels =>
  channels
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    )
    .reduce((sum, part, at) => sum + part * [0.2126, 0.7152, 0.0722][at], 0);

const contrastOf = (text, ground) => {
  const under = channelsOf(ground);
  const [, , , alpha = 1] = channelsOf(text);
  const over = under.map(
    (part, at) => alpha * channelsOf(text)[at] + (1 - alpha) * part,
  );
  const [dark, light] = [over, under]
    .map(luminanceOf)
    .sort((one, other) => one - other);
  return (light + 0.05) / (dark + 0.05);
};

// A browser check cannot see through gradients, and meets accents by chance.
test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])(
  'text reads on every header and tint in the %s theme',
  (_name, { colors, accents, gradient }) => {
    const headers = [
      ...gradient.map(stop => stop.color),
      ...Object.values(accents).map(accent => accent.header),
    ];
    const pairs = [
      ...headers.flatMap(header => [
        [colors.ink, header],
        [colors.soft, header],
      ]),
      ...Object.values(accents).flatMap(({ text, tint }) =>
        [tint, colors.card, colors.canvas].map(ground => [text, ground]),
      ),
    ];
    expect(
      pairs.filter(([text, ground]) => contrastOf(text, ground) < 4.5),
    ).toEqual([]);
  },
);
