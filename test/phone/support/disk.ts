import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { Platform } from 'react-native';

const CACHE = '/app data/cache';

/** `files` maps a path to its bytes, and `folders` to when it was made. */
export const disk = { files: new Map(), folders: new Map(), freeBytes: 0 };

export const cachedFiles = () =>
  [...disk.files]
    .filter(([path]) => path.startsWith(CACHE))
    .map(([, bytes]) => bytes.toString());

const pathOf = uri => (uri.startsWith('file://') ? fileURLToPath(uri) : uri);

const read = uri => {
  if (!disk.files.has(pathOf(uri))) {
    throw new Error('No such file');
  }
  return disk.files.get(pathOf(uri));
};

const write = (path, bytes) => {
  if (dirname(path) !== CACHE && !disk.folders.has(dirname(path))) {
    throw new Error('No such folder');
  }
  disk.files.set(path, bytes);
};

const methods = {
  df: () => ({ internal_free: disk.freeBytes }),
  mkdir: path => disk.folders.set(path, Date.now()),
  stat: path => ({ size: read(path).length }),
  statDir: parent =>
    [...disk.folders]
      .filter(([path]) => dirname(path) === parent)
      .map(([path, lastModified]) => ({ path, lastModified })),
  writeFile: (path, data, encoding) => write(path, Buffer.from(data, encoding)),
  appendFile: (path, data, encoding) =>
    write(path, Buffer.concat([read(path), Buffer.from(data, encoding)])),
  readFileChunk: (path, offset, length, encoding) => {
    const bytes = read(path).subarray(offset, offset + length);
    // Android gives its whole buffer, however little was read into it.
    const given = Platform.OS === 'android' ? length : bytes.length;
    return Buffer.concat([bytes], given).toString(encoding);
  },
  readFile: (path, encoding) => read(path).toString(encoding),
  cpAsset: (asset, target) => write(target, read(`asset:${asset}`)),
  cp: (source, target) => write(target, read(source)),
  mv: (source, target) => {
    write(target, read(source));
    disk.files.delete(pathOf(source));
  },
  unlink: removed => {
    for (const entries of [disk.files, disk.folders]) {
      [...entries.keys()]
        .filter(path => `${path}/`.startsWith(`${removed}/`))
        .forEach(path => entries.delete(path));
    }
  },
};

/** react-native-file-access's native half, over `disk`. */
export const fileAccess = {
  getConstants: () => ({ CacheDir: CACHE }),
  ...Object.fromEntries(Object.keys(methods).map(name => [name, jest.fn()])),
};

export const resetDisk = () => {
  disk.files.clear();
  disk.folders.clear();
  disk.freeBytes = 2 ** 30;
  for (const [name, method] of Object.entries(methods)) {
    fileAccess[name].mockImplementation(async (...args) => method(...args));
  }
};
