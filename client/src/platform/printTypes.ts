export interface PrintedDocument {
  /** The file's name, without its extension. */
  name: string;
  html: string;
}

export interface Printer {
  /** Whether a long table repeats its headings and keeps its rows whole. WebKit's does neither. */
  paginatesTables: boolean;
  /**
   * Makes an A4 PDF and opens the share sheet; a browser opens its print dialogue instead.
   * Resolves once that is open, and rejects if it cannot be.
   */
  exportPdf: (document: PrintedDocument) => Promise<void>;
}
