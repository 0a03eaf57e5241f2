import type { FileExchange } from '@/types/services/fileExchange';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function selectFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFileExchange: FileExchange = {
  async shareTextFile(text, { fileName, mimeType }) {
    downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
  },
  shareFile: async (sourceUri, { fileName }) => downloadFile(sourceUri, fileName),
  async pickTextFile(maxByteCount) {
    const file = await selectFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await file.text() };
  },
  deleteSharedFiles: async () => undefined,
};
