import type { FileExchange, SharedFileOptions } from '@/types/services/fileExchange';

interface FakeFileExchange extends FileExchange {
  sharedFiles: (SharedFileOptions & { text?: string; sourceUri?: string })[];
  /** The content of the file that the user picks next; null cancels the picker. */
  pickedText: string | null;
}

export function createFakeFileExchange(): FakeFileExchange {
  const fileExchange: FakeFileExchange = {
    sharedFiles: [],
    pickedText: null,
    async shareTextFile(text, options) {
      fileExchange.sharedFiles.push({ text, ...options });
    },
    async shareFile(sourceUri, options) {
      fileExchange.sharedFiles.push({ sourceUri, ...options });
    },
    async pickTextFile(maxByteCount) {
      const text = fileExchange.pickedText;
      if (text === null) return { status: 'cancelled' };
      if (Buffer.byteLength(text) > maxByteCount) return { status: 'tooLarge' };
      return { status: 'picked', text };
    },
    async deleteSharedFiles() {
      fileExchange.sharedFiles.length = 0;
    },
  };
  return fileExchange;
}
