import { ensureString } from 'ensure-string';

/** `compound` is the container of .xls files, and of an .xlsx with a password. */
type Format = 'zip' | 'gzip' | 'compound' | 'text' | 'other';

/** How much of a file's start decides its format. */
export const HEAD_LENGTH = 1000;

const SIGNATURES: [Format, number[]][] = [
  ['zip', [0x50, 0x4b, 0x03, 0x04]],
  ['zip', [0x50, 0x4b, 0x05, 0x06]],
  ['gzip', [0x1f, 0x8b]],
  ['compound', [0xd0, 0xcf, 0x11, 0xe0]],
];

/** A stray control character can be text, but a PDF or a picture has many. */
export const isBinary = (text: string): boolean => {
  const head = text.slice(0, HEAD_LENGTH);
  const controls = head.replace(/[\s -\uffff]/g, '').length;
  return head.startsWith('%PDF') || controls > 8 + head.length / 25;
};

/** The bytes decide the format, since pickers and exports misname files. */
export const formatOf = (bytes: Uint8Array): Format =>
  SIGNATURES.find(([, signature]) =>
    signature.every((byte, at) => bytes[at] === byte),
  )?.[0] ??
  (isBinary(ensureString(bytes.subarray(0, HEAD_LENGTH))) ? 'other' : 'text');
