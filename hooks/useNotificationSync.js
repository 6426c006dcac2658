import { useEffect, useEffectEvent, useRef } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { useOwnRuns } from '../contexts/OwnRunsContext';
import { useSession } from '../contexts/SessionContext';
import { useViewer } from '../contexts/ViewerContext';
import {
  addDeviceToken,
  DEVICE_TOKEN_KEY,
  getUnreadNotificationsSource,
  markNotificationRead,
} from '../services/notifications';
import { buildReminders } from '../utils/reminders';
import { useIsAppActive } from './useIsAppActive';
import { useLiveData } from './useLiveData';
import { useNow } from './useNow';
import { HAS_REQUESTED_KEY, usePushSettings } from './usePushSettings';
import { useStableValue } from './useStableValue';

const MAX_NOTIFICATION_AGE_MS = 24 * 60 * 60 * 1000;

/** Tells the server about this phone's permission and token after each permission check. */
function usePermissionSync({
  settings,
  isLive,
  permissionStatus,
  permissionCheckedAt,
  saveSettings,
}) {
  const { pushGateway } = useAdapters();
  const { localStore } = useSession();

  const savePermission = useEffectEvent(async () => {
    const isPermissionGranted = permissionStatus === 'granted';
    if (settings.isPermissionGranted !== isPermissionGranted) saveSettings({ isPermissionGranted });
    if (!isPermissionGranted) return;
    // After a new sign-in, the choice is known only from the server.
    localStore.write(HAS_REQUESTED_KEY, true);

    // Local notifications work without a token, so a failed registration is not an error.
    const token = await pushGateway.registerDevice().catch(() => null);
    if (!token) return;
    localStore.write(DEVICE_TOKEN_KEY, token);
    if (settings.deviceTokens.includes(token)) return;
    saveSettings({
      isPermissionGranted,
      deviceTokens: addDeviceToken(settings.deviceTokens, token),
    });
  });

  const isDecided = permissionStatus === 'granted' || permissionStatus === 'denied';
  useEffect(() => {
    if (isLive && isDecided) savePermission();
  }, [isLive, isDecided, permissionCheckedAt]);
}

function useReminderSync({ settings, isLoading, permissionStatus }) {
  const { pushGateway } = useAdapters();
  const ownRuns = useOwnRuns();
  const now = useNow();
  const isEnabled = permissionStatus === 'granted' && settings.runs;
  const reminders = useStableValue(isEnabled ? buildReminders(ownRuns.data, now) : []);
  const isReady = !isLoading && !ownRuns.isLoading && permissionStatus !== 'unknown';

  useEffect(() => {
    if (isReady) pushGateway.replaceReminders(reminders);
  }, [isReady, pushGateway, reminders]);
}

/** Presents each stored notification once, as a system notification. */
function useNotificationPresenter({ settings, permissionStatus }, getOpenPath) {
  const { pushGateway } = useAdapters();
  const { db } = useSession();
  const { userId, blockedUserIds } = useViewer();
  const isAppActive = useIsAppActive();
  const handledIdsRef = useRef(new Set());
  const { data: notifications } = useLiveData(
    permissionStatus === 'granted' && getUnreadNotificationsSource(userId),
  );

  const handleNotification = useEffectEvent((notification) => {
    const { id, category, title, body, path, actorId, createdAt } = notification;
    if (handledIdsRef.current.has(id)) return;
    handledIdsRef.current.add(id);
    markNotificationRead(db, userId, id);

    const isRelevant =
      settings[category] &&
      !blockedUserIds.includes(actorId) &&
      Date.now() - createdAt < MAX_NOTIFICATION_AGE_MS &&
      !(isAppActive && path === getOpenPath());
    // A chat's notifications share an id, so the latest one replaces the others.
    if (isRelevant)
      pushGateway.present({ id: category === 'messages' ? path : id, title, body, path });
  });

  useEffect(() => {
    [...(notifications ?? [])]
      .reverse()
      .forEach((notification) => handleNotification(notification));
  }, [notifications]);
}

/** `getOpenPath()` returns the notification path of the chat on screen, if there is one. */
export function useNotificationSync(getOpenPath) {
  const pushSettings = usePushSettings();
  usePermissionSync(pushSettings);
  useReminderSync(pushSettings);
  useNotificationPresenter(pushSettings, getOpenPath);
}
