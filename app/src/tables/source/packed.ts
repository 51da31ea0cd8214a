import { noop } from 'es-toolkit';
import { Gunzip, Inflate, ZipPassThrough } from 'fflate';
import type { Quota } from '../limits';
import { HEAD_LENGTH } from './format';
import { refuseFile } from './unreadable';

/** The content of a .gz file, or an entry of a .zip. */
export interface Packed {
  /** The .gz or .zip, to name in a refusal. */
  container: string;
  path: string;
  method: 'stored' | 'deflate' | 'gzip';
  bytes: Uint8Array;
  /** The CRC-32 and the size that the container states for the content. */
  crc: number;
  size: number;
}

export const baseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

// A slice inflates to at most about a thousand times its size.
const SLICE_BYTES = 8 * 1024;
// A block is at most 64 KB, so a stream that gives nothing for longer has ended.
const MOST_IDLE_BYTES = 128 * 1024;

/** Stops as soon as it has more than `mostBytes`, whatever size was stated. */
const inflateUpTo = (packed: Packed, mostBytes: number): Uint8Array => {
  const { method, bytes } = packed;
  if (method === 'stored') {
    return bytes;
  }
  const chunks: { chunk: Uint8Array; offset: number }[] = [];
  let size = 0;
  let idleBytes = 0;
  const stream = method === 'gzip' ? new Gunzip() : new Inflate();
  stream.ondata = chunk => {
    chunks.push({ chunk, offset: size });
    size += chunk.length;
    idleBytes = chunk.length > 0 ? 0 : idleBytes;
  };
  const step = Math.min(SLICE_BYTES, mostBytes + 1);
  const wantsMore = () => size <= mostBytes && idleBytes <= MOST_IDLE_BYTES;
  try {
    for (let at = 0; at < bytes.length && wantsMore(); at += step) {
      idleBytes += step;
      stream.push(bytes.subarray(at, at + step), at + step >= bytes.length);
    }
  } catch {
    throw refuseFile(packed.container, 'damaged');
  }
  const content = new Uint8Array(size);
  chunks.forEach(({ chunk, offset }) => content.set(chunk, offset));
  return content;
};

// fflate checks no CRC when it reads, and offers one only on a stream to write.
const crcOf = (bytes: Uint8Array): number => {
  const stream = new ZipPassThrough('');
  stream.ondata = noop;
  stream.push(bytes, true);
  return stream.crc;
};

/** Enough of the content to tell its format. */
export const headOf = (packed: Packed): Uint8Array =>
  inflateUpTo(packed, HEAD_LENGTH);

export const unpack = (packed: Packed, quota: Quota): Uint8Array => {
  const content = inflateUpTo(packed, quota.left());
  quota.take(content.length);
  // Where .gz files were joined into one, the CRC is that of the last.
  const checked =
    packed.method === 'gzip'
      ? content.subarray(content.length - packed.size)
      : content;
  if (checked.length !== packed.size || crcOf(checked) !== packed.crc) {
    throw refuseFile(packed.container, 'damaged');
  }
  return content;
};

const GZIP_TRAILER_BYTES = 8;

export const gzipContent = (name: string, bytes: Uint8Array): Packed => {
  const trailerAt = bytes.length - GZIP_TRAILER_BYTES;
  if (trailerAt < 0) {
    throw refuseFile(name, 'damaged');
  }
  const trailer = new DataView(bytes.buffer, bytes.byteOffset + trailerAt);
  return {
    container: name,
    path: name.replace(/\.gz(ip)?$/i, ''),
    method: 'gzip',
    bytes,
    crc: trailer.getInt32(0, true),
    size: trailer.getUint32(4, true),
  };
};
