import Clipboard from '@react-native-clipboard/clipboard';

const withoutSpace = (text: string) => text.replace(/\s/g, '');

/**
 * A one-line field turns a pasted column's line breaks into spaces, which can
 * then not be told from those in "1 234 €". The clipboard still has them; where
 * it may not be read, each space counts as a break.
 */
export const withLineBreaks = async (fieldText: string): Promise<string> => {
  const copied = await Clipboard.getString().catch(() => '');
  return /\d/.test(copied) &&
    withoutSpace(fieldText).includes(withoutSpace(copied)) &&
    /\S\s+\S/.test(copied)
    ? copied
    : fieldText.replace(/ /g, '\n');
};
