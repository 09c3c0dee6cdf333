/** On iOS, `mic` also covers speech recognition. */
export type PermissionName =
  'camera' | 'photos' | 'mic' | 'notifications' | 'location';

export interface Permissions {
  /** Never prompts. */
  isGranted(name: PermissionName): Promise<boolean>;
  /** Shows the system prompt and resolves to whether access was granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
