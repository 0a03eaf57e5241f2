export interface PdfPrinter {
  /** Renders `html` on A4 pages and returns the URI of a temporary file. */
  printToFile: (html: string) => Promise<string>;
}
