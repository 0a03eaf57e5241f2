/** A4 and its margin on every side, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;

export interface PdfPrinter {
  /** Renders `html`, which must set no page margins, on PDF_PAGE. Returns a temporary file's URI. */
  printToFile: (html: string) => Promise<string>;
}
