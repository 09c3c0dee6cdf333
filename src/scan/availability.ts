/** A product rule: the scan itself runs on the device and sends nothing. */
export function isScanAvailable(isOnline: boolean): boolean {
  return isOnline;
}
