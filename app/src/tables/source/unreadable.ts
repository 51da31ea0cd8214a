import { refuse, type Halt } from '../halt';
import { shorten } from '../wording';

const CAUSES = {
  damaged: 'is damaged or incomplete. Download or save it again.',
  password: 'has a password. Save it again without one.',
  compression:
    'is compressed in a way that can’t be read here. Unpack it, and choose the tables in it.',
  apple:
    'is a Numbers, Pages or Keynote file. In Numbers, export the table as CSV or Excel.',
  document:
    'is a Word file or another document, not a workbook. Copy the table in it, and paste it here.',
  archive:
    'holds no table. Choose a CSV file, a workbook or an archive of them.',
  binary:
    'is neither text nor a workbook. Save or export the table as CSV (UTF-8) or .xlsx.',
};

/** What a sound file is, if not a table. */
export type NotATable = 'apple' | 'document' | 'archive' | 'binary';

// The names of a store's reports are long, and differ only at the end.
const LONGEST_NAME = 120;

export const refuseFile = (name: string, cause: keyof typeof CAUSES): Halt =>
  refuse('unreadableFile', `“${shorten(name, LONGEST_NAME)}” ${CAUSES[cause]}`);
