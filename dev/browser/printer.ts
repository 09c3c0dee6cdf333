import type { Printer } from '../../src/services/printer';
import { files } from './files';

/** A page cannot create a PDF, so this downloads the HTML that a phone converts. */
export const printer: Printer = {
  sharePdf: (name, html) =>
    files.shareFile({
      name: `${name}.html`,
      mimeType: 'text/html',
      content: html,
      encoding: 'utf8',
    }),
};
