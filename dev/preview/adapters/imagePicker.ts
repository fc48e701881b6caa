import type { ImagePickerAdapter } from '@/adapters';

export const imagePicker: ImagePickerAdapter = {
  pickImages: ({ selectionLimit }) =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      Object.assign(input, { type: 'file', accept: 'image/*', multiple: selectionLimit > 1 });
      input.oncancel = () => resolve({ status: 'cancelled' });
      input.onchange = () => {
        const files = Array.from(input.files ?? []).slice(0, selectionLimit);
        const images = files.map((file) => ({ uri: URL.createObjectURL(file), filePart: file }));
        resolve({ status: 'picked', images });
      };
      input.click();
    }),
};
