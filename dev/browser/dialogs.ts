import type { Dialogs } from '../../src/services/dialogs';

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export const dialogs: Dialogs = {
  showConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
  }) {
    const dialog = createElement(
      'dialog',
      { role: 'alertdialog', ariaLabel: title },
      createElement('h2', {}, title),
      createElement('p', {}, message),
      createElement(
        'form',
        { method: 'dialog' },
        createElement('button', { value: 'cancel' }, cancelLabel),
        createElement(
          'button',
          { value: 'confirm', className: isDestructive ? 'destructive' : '' },
          confirmLabel,
        ),
      ),
    );
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirm');
      });
    });
  },
};
