interface TextLine {
  /** From 1. */
  lineNumber: number;
  /** Trimmed. */
  line: string;
  /** Index in the text of the first character after the line and its line break. */
  endOffset: number;
}

/** The lines that are not blank, without splitting the whole text at once. */
export function* readLines(text: string, newline = '\n'): Generator<TextLine> {
  let offset = 0;
  for (let lineNumber = 1; offset < text.length; lineNumber++) {
    const newlineOffset = text.indexOf(newline, offset);
    const endOffset = newlineOffset < 0 ? text.length : newlineOffset + 1;
    const line = text.slice(offset, endOffset).trim();
    if (line !== '') yield { lineNumber, line, endOffset };
    offset = endOffset;
  }
}

/** Whether the line that ends at `endOffset` is the last and has no line break. */
export function isUnterminatedLine(text: string, endOffset: number): boolean {
  return endOffset >= text.length && !/[\r\n]/.test(text.slice(-1));
}
