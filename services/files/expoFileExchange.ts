import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteCacheDirectories } from '@/services/files/deleteCacheDirectories';
import type { FileExchange, FilePickResult } from '@/types/services/fileExchange';

// A shared file outlives the share sheet, because the receiving app can read it later.
const SHARED_DIRECTORY_NAME = 'shared-files';
// An interrupted report or import leaves its file where expo-print or expo-document-picker wrote it.
const LIBRARY_DIRECTORY_NAMES = ['Print', 'DocumentPicker'];

function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteSharedFiles(): Promise<void> {
  return deleteCacheDirectories([SHARED_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]);
}

async function pickTextFile(maxByteCount: number): Promise<FilePickResult> {
  // Messengers deliver JSON as application/octet-stream, so the picker must offer every type.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const cachedCopy = new File(asset.uri);
  try {
    // `asset.size` is missing when an Android document provider does not report it.
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', text: await cachedCopy.text() };
  } finally {
    cachedCopy.delete();
  }
}

export function createExpoFileExchange(): FileExchange {
  let isShareSheetOpen = false;

  async function openShareSheet(file: File, mimeType: string): Promise<void> {
    // shareAsync rejects on Android while an earlier call is pending.
    if (isShareSheetOpen) return;
    isShareSheetOpen = true;
    try {
      await shareAsync(file.uri, { mimeType });
    } finally {
      isShareSheetOpen = false;
    }
  }

  return {
    async shareTextFile(text, { fileName, mimeType }) {
      const file = prepareSharedFile(fileName);
      file.write(text);
      await openShareSheet(file, mimeType);
    },
    async shareFile(sourceUri, { fileName, mimeType }) {
      const file = prepareSharedFile(fileName);
      await new File(sourceUri).move(file, { overwrite: true });
      await openShareSheet(file, mimeType);
    },
    pickTextFile,
    deleteSharedFiles,
  };
}
