interface Accent {
  base: string;
  /** A background that `text` reads on at 4.5 or better. */
  tint: string;
  text: string;
  /** Behind the title of an inner screen. */
  header: string;
}

const accent = (
  base: string,
  tint: string,
  text: string,
  header = tint,
): Accent => ({ base, tint, text, header });

const PLUM = '#252233';

/** The same in light and dark. */
const fixedColors = {
  plum: PLUM,
  onPlum: '#A0F5A0',
  edge: '#8E8E98',
  danger: '#D61212',
  white: '#FFFFFF',
  undo: '#53EFAE',
  override: '#53EFAE',
  switchOn: '#0FA466',
  scrim: '#00000080',
};

export const fabGradient = [
  { offset: 0.02, color: '#D7D4FF' },
  { offset: 0.32, color: '#9CEAF8' },
  { offset: 0.72, color: '#87F4C6' },
  { offset: 1, color: '#CBFC4D' },
];

const evenStops = (...colors: string[]) =>
  colors.map((color, at) => ({ offset: at / (colors.length - 1), color }));

export const lightTheme = {
  dark: false,
  colors: {
    ...fixedColors,
    canvas: '#F6F7F8',
    card: '#FFFFFF',
    /** Controls that sit on a header. */
    veil: '#FFFFFFCC',
    fill: '#EEF1F2',
    divider: '#E5E5EA',
    input: '#FDFDFE',
    ink: PLUM,
    /** Secondary text on a header. */
    soft: '#252233BF',
    muted: '#6A6E74',
    focus: '#0FA466',
    snackbar: PLUM,
    band: '#9D97E938',
    /** Last year's bars, behind this year's. */
    shadowBar: '#C4C5CC',
  },
  accents: {
    violet: accent('#9D97E9', '#F0EFFC', '#655BDC', '#E2E0F8'),
    green: accent('#10B981', '#ECFDF5', '#0B815A', '#B7EAD9'),
    amber: accent('#F0BF54', '#FDF7E8', '#956A0D', '#FBECCC'),
    cyan: accent('#32C4DE', '#E5F7FA', '#177A8C', '#C2EDF5'),
    lime: accent('#93C90A', '#F7FCE5', '#5B7C06', '#DFEFB6'),
    red: accent('#EF4444', '#FEE8E8', '#D61212'),
  },
  gradient: evenStops('#D1CCFF', '#8CE6F3', '#7AF0C4', '#C7FB33'),
};

export type Theme = typeof lightTheme;
export type AccentName = keyof Theme['accents'];

export const darkTheme: Theme = {
  dark: true,
  colors: {
    ...fixedColors,
    canvas: '#17151F',
    card: PLUM,
    veil: '#252233CC',
    fill: '#353147',
    divider: '#353147',
    input: '#17151F',
    ink: '#F6F7F8',
    soft: '#F6F7F8BF',
    muted: '#A9ACB8',
    focus: '#53EFAE',
    snackbar: '#353147',
    band: '#C6C2FF38',
    shadowBar: '#5D5973',
  },
  accents: {
    violet: accent('#C6C2FF', '#3C3850', '#C6C2FF'),
    green: accent('#53EFAE', '#2B3F44', '#53EFAE'),
    amber: accent('#F0BF54', '#413838', '#F0BF54'),
    cyan: accent('#72E1F5', '#303D4E', '#72E1F5'),
    lime: accent('#C7FB33', '#3C4033', '#C7FB33'),
    red: accent('#FCA1A2', '#433443', '#FCA1A2'),
  },
  gradient: evenStops('#3B3670', '#17505C', '#14543F', '#3A5210'),
};

/** What text and icons can be coloured. */
export type Tone = AccentName | keyof Theme['colors'];

const isAccent = (tone: Tone): tone is AccentName => tone in lightTheme.accents;

export const colorOf = (theme: Theme, tone: Tone): string =>
  isAccent(tone) ? theme.accents[tone].text : theme.colors[tone];

const SERIES_ACCENTS = ['violet', 'green', 'amber', 'cyan', 'lime'] as const;

/** Fixed by the id, so a series has one colour on every device. */
export const accentOfSeries = (id: string): AccentName =>
  SERIES_ACCENTS[parseInt(id.slice(0, 8), 16) % SERIES_ACCENTS.length];
