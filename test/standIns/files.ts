/**
 * A share sheet in memory. `shared` holds each message as a string, and each
 * file as `{ name, mimeType, bytes }`. `discarded` holds files' names. Set
 * `beforeAppend` to watch writes, delay them or fail them.
 */
export const createMemorySharing = () => {
  const share = async item => {
    sharing.shared.push(item);
    return 'shared';
  };
  const sharing = {
    shared: [],
    discarded: [],
    beforeAppend: _bytes => {},
    shareText: share,
    createFile: async (name, mimeType) => {
      const pieces = [];
      return {
        append: async bytes => {
          await sharing.beforeAppend(bytes);
          pieces.push(bytes);
        },
        share: () => share({ name, mimeType, bytes: Buffer.concat(pieces) }),
        discard: async () => {
          sharing.discarded.push(name);
        },
      };
    },
  };
  return sharing;
};

/** What the file picker gives for a file of these bytes, or this text in UTF-8. */
export const pickedFile = (name, bufferOrText) => {
  const bytes = new Uint8Array(Buffer.from(bufferOrText));
  return {
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
};

/** A file picker whose user chooses these files, or cancels if there are none. */
export const createMemoryFilePicker = (files = []) => ({
  pick: async () => files[0] ?? null,
  pickMany: async () => files,
});
