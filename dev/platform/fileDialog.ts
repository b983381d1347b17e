import type { PickedFile } from '../../src/types/files';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type,
    byteCount: file.size,
  };
}

/** Resolves with no files when the dialog is cancelled. */
export function openFileDialog(options: {
  accept: string;
  multiple: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])].map(toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}
