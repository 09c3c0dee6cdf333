/** In points. */
export const A4_PAGE = { width: 595, height: 842 } as const;

export interface Printer {
  /** Renders `html` as an A4 PDF without margins and opens the share sheet. `name` has no extension. */
  sharePdf(name: string, html: string): Promise<void>;
}
