import { focusManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { PermissionName } from '../services/permissions';
import { useServices } from '../services/services';
import { useAccount } from './useAccount';
import { useAppStores } from './useAppStores';

interface PermissionFlow {
  /** True after an attempt found the permission missing; render PermissionBanner then. */
  isDenied: boolean;
  /** Prompts only the first time on this device. */
  ensureGranted(): Promise<boolean>;
}

export function usePermission(name: PermissionName): PermissionFlow {
  const { permissions } = useServices();
  const { preferences } = useAppStores();
  const { userStore } = useAccount();
  const [isDenied, setIsDenied] = useState(false);

  const ensureGranted = useCallback(async () => {
    let isGranted = await permissions.isGranted(name);
    const { requestedPermissions } = preferences.getState();
    if (!isGranted && !requestedPermissions.includes(name)) {
      preferences.setState({
        requestedPermissions: [...requestedPermissions, name],
      });
      const { user, editProfile } = userStore.getState();
      if (name in user.permissionsAsked) {
        editProfile({
          permissionsAsked: { ...user.permissionsAsked, [name]: true },
        });
      }
      isGranted = await permissions.requestPermission(name);
    }
    setIsDenied(!isGranted);
    return isGranted;
  }, [name, permissions, preferences, userStore]);

  // Clears the banner when the user returns from Settings having granted access.
  useEffect(() => {
    if (isDenied) {
      return focusManager.subscribe(async () =>
        setIsDenied(!(await permissions.isGranted(name))),
      );
    }
  }, [isDenied, name, permissions]);

  return { isDenied, ensureGranted };
}
