import type { FilePicker, PickedFile } from '../../../app/src/services/types';

const toPicked = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

export const filePicker: FilePicker = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      const settle = () =>
        resolve(input.files?.length ? toPicked(input.files[0]) : null);
      input.addEventListener('change', settle);
      input.addEventListener('cancel', settle);
      input.click();
    }),
};
