import { Directory, Paths } from 'expo-file-system';

export async function deleteCacheDirectories(directoryNames: readonly string[]): Promise<void> {
  for (const directoryName of directoryNames) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
