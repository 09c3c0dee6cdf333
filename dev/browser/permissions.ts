import type {
  PermissionName,
  Permissions,
} from '../../src/services/permissions';
import { dialogs } from './dialogs';

let lastCheckedName: PermissionName = 'camera';

async function showPrompt(
  title: string,
  name: PermissionName,
): Promise<boolean> {
  const isGranted = await dialogs.showConfirmation({
    title,
    message: `Allow Linecutter to use: ${name}?`,
    confirmLabel: 'Allow',
    cancelLabel: 'Deny',
    isDestructive: false,
  });
  localStorage.setItem(`permission:${name}`, String(isGranted));
  return isGranted;
}

/** Prompts on every request, as Android may, so that a repeated request is visible. */
export const permissions: Permissions = {
  async isGranted(name) {
    lastCheckedName = name;
    return localStorage.getItem(`permission:${name}`) === 'true';
  },
  requestPermission: name => showPrompt('System permission', name),
  async openSettings() {
    await showPrompt('System settings', lastCheckedName);
    // A phone reports the return from Settings as a return to the foreground.
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  },
};
