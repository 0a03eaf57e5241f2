export interface SharedFileOptions {
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: 'application/json' | 'application/pdf' | 'image/png';
}

export type FilePickResult =
  { status: 'picked'; text: string } | { status: 'tooLarge' } | { status: 'cancelled' };

/** The share methods also resolve when the user cancels the share sheet. */
export interface FileExchange {
  shareTextFile: (text: string, options: SharedFileOptions) => Promise<void>;
  /** Moves the temporary file at `sourceUri` to `options.fileName` and opens the share sheet. */
  shareFile: (sourceUri: string, options: SharedFileOptions) => Promise<void>;
  /** Opens the system file picker. A file larger than `maxByteCount` is not read. */
  pickTextFile: (maxByteCount: number) => Promise<FilePickResult>;
  /** Deletes the app's copy of every shared file, and the files of interrupted reports and imports. */
  deleteSharedFiles: () => Promise<void>;
}
