import type { Speech } from '../../src/services/speech';
import { createElement } from './dialogs';

let openDialog: HTMLDialogElement | null = null;

/** Takes a typed phrase in place of a spoken one. */
export const speech: Speech = {
  recognizePhrase(language, hints) {
    const input = createElement('input', {
      ariaLabel: 'Spoken phrase',
      lang: language,
      placeholder: hints.slice(0, 4).join(' '),
    });
    const dialog = createElement(
      'dialog',
      { ariaLabel: 'Speech stand-in' },
      createElement('h2', {}, 'Speech stand-in'),
      createElement('p', {}, 'Type what the archer says, then press Enter.'),
      createElement('form', { method: 'dialog' }, input),
    );
    document.body.append(dialog);
    dialog.showModal();
    openDialog = dialog;
    return new Promise(resolve => {
      dialog.addEventListener('cancel', () => resolve(''));
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(input.value);
      });
    });
  },
  stopListening: () => openDialog?.close(),
};
