import { unlink } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { A4_PAGE, type Printer } from '../services/printer';
import { files } from './files';

/** The system's web view renders the page, so every script that the phone can show is printed. */
export const printer: Printer = {
  async sharePdf(name, html) {
    const { filePath, base64 } = await generatePDF({
      html,
      ...A4_PAGE,
      // On iOS the defaults are a padding of 10 and an off-white page.
      padding: 0,
      bgColor: '#FFFFFF',
      base64: true,
    });
    await unlink(filePath);
    if (!base64) {
      throw new Error('generatePDF returned no base64 content');
    }
    await files.shareFile({
      name: `${name}.pdf`,
      mimeType: 'application/pdf',
      content: base64,
      encoding: 'base64',
    });
  },
};
