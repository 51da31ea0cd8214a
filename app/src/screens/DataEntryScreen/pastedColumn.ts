import Clipboard from '@react-native-clipboard/clipboard';
import type { Paste } from '../../tables';

const withoutSpace = (text: string) => text.replace(/\s/g, '');

/**
 * A one-line field may turn a pasted column's line breaks into spaces, which
 * can then not be told from those in "1 234 €". The clipboard still has them,
 * unless the user refuses to have it read.
 */
export const originalOf = async (
  fieldText: string,
): Promise<Pick<Paste, 'text' | 'flattened'>> => {
  const copied = await Clipboard.getString().catch(() => '');
  return /\d/.test(copied) &&
    /[\s;]/.test(copied) &&
    withoutSpace(fieldText).includes(withoutSpace(copied))
    ? { text: copied, flattened: false }
    : { text: fieldText, flattened: true };
};
