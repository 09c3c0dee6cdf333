import { readFile } from 'node:fs/promises';
import type { Phone } from './phone';

export async function openTransfer(phone: Phone) {
  await phone.openTab('Profile');
  await phone.tapButton('Settings');
  await phone.tapButton(/^Import and export/);
}

export async function chooseTextFile(phone: Phone, name: string, text: string) {
  await phone.pickFile(
    { name, mimeType: 'text/plain', buffer: Buffer.from(text) },
    () => phone.tapButton('Choose a file'),
  );
}

/** Taps a button that opens the share sheet, and returns the shared file's path. */
export async function tapAndGetSharedPath(
  phone: Phone,
  buttonName: string | RegExp,
) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonName),
  ]);
  return download.path();
}

export async function readSharedFile(
  phone: Phone,
  buttonName: string | RegExp,
) {
  return readFile(await tapAndGetSharedPath(phone, buttonName), 'utf8');
}
