import type { FilePicker, PickedFile } from '../../../app/src/services/types';

const toPicked = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
});

const pickFiles = (multiple: boolean): Promise<PickedFile[]> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      multiple,
    });
    const settle = () => resolve(Array.from(input.files ?? [], toPicked));
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    input.click();
  });

export const filePicker: FilePicker = {
  pick: async () => (await pickFiles(false))[0] ?? null,
  pickMany: () => pickFiles(true),
};
