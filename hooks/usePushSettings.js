import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersContext';
import { useSession } from '../contexts/SessionContext';
import {
  DEFAULT_PUSH_SETTINGS,
  getPushSettingsSource,
  savePushSettings,
} from '../services/notifications';
import { useLiveData } from './useLiveData';

export const HAS_REQUESTED_KEY = 'hasRequestedPermission';

function getPermissionStatus(permission, settings) {
  if (!permission) return 'unknown';
  const { isGranted, hasRequested } = permission;
  // Android reports a refusal before its first prompt, and older versions grant without one.
  if (isGranted) return hasRequested || settings.isPermissionGranted ? 'granted' : 'notRequested';
  return hasRequested ? 'denied' : 'notRequested';
}

/** `permissionStatus` is `unknown`, `notRequested`, `granted` or `denied`. */
export function usePushSettings() {
  const { pushGateway } = useAdapters();
  const { db, userId, localStore } = useSession();
  const stored = useLiveData(getPushSettingsSource(userId));
  const settings = { ...DEFAULT_PUSH_SETTINGS, ...stored.data };
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: async () => ({
      isGranted: await pushGateway.getPermission(),
      hasRequested: localStore.read(HAS_REQUESTED_KEY) ?? false,
    }),
    networkMode: 'always',
    refetchOnWindowFocus: true,
  });

  async function requestPermission() {
    await pushGateway.requestPermission();
    await localStore.write(HAS_REQUESTED_KEY, true);
    await permission.refetch();
  }

  return {
    settings,
    isLoading: stored.isLoading,
    isLive: stored.isLive,
    permissionStatus: getPermissionStatus(permission.data, settings),
    permissionCheckedAt: permission.dataUpdatedAt,
    requestPermission,
    saveSettings: (changes) => savePushSettings(db, userId, stored.data, changes),
  };
}
