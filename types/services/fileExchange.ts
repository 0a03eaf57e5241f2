export interface SharedFileOptions {
  /** The name that the recipient sees. */
  fileName: string;
  mimeType: 'application/json' | 'application/pdf' | 'image/png';
}

/** The share methods also resolve when the user cancels the share sheet. */
export interface FileExchange {
  shareTextFile: (text: string, options: SharedFileOptions) => Promise<void>;
  /** Moves the temporary file at `sourceUri` to `options.fileName` and opens the share sheet. */
  shareFile: (sourceUri: string, options: SharedFileOptions) => Promise<void>;
}
