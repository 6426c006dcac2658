import { getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, getFirestore } from 'firebase/firestore';

const BANNER_DURATION_MS = 5000;

/**
 * The simulated phone, exposed as `window.kiezrunDevice`. A test sets options on that object before
 * the page loads, and reads what the stand-ins recorded from it afterwards.
 */
export const device = {
  // Options
  emulators: null,
  hasDevOverlays: true,
  grantsNotificationPermission: true,
  ...window.kiezrunDevice,

  // Records
  permissionRequestCount: 0,
  presentedNotifications: [],
  reminders: [],
  sharedTexts: [],
  sharedFiles: [],
  calendarEvents: [],
  directions: [],
  openedUrls: [],
  copiedTexts: [],
  settingsOpenCount: 0,

  // Actions
  signIn: async (email, password) => {
    await signInWithEmailAndPassword(getAuth(), email, password);
  },
  disconnect: () => disableNetwork(getFirestore()),
  tapNotification: (path) => emitDeviceEvent('notificationTap', path),
  openLink: (url) => emitDeviceEvent('link', url),
};

window.kiezrunDevice = device;

const deviceEvents = new EventTarget();

function emitDeviceEvent(eventName, detail) {
  deviceEvents.dispatchEvent(new CustomEvent(eventName, { detail }));
}

export function subscribeToDeviceEvent(eventName, onEvent) {
  const listener = ({ detail }) => onEvent(detail);
  deviceEvents.addEventListener(eventName, listener);
  return () => deviceEvents.removeEventListener(eventName, listener);
}

/** Shows `text` at the top of the page, where a phone would show its own UI. */
export function showSystemBanner(text, onPress) {
  if (!device.hasDevOverlays) return;
  const banner = document.createElement('button');
  banner.textContent = text;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; max-width: 420px; margin: auto;
    padding: 14px 16px; border: 0; border-radius: 18px; background: #3A4150; color: #FFFFFF;
    box-shadow: 0 6px 24px #0006; font: 14px/1.4 system-ui; text-align: left;
    white-space: pre-line; overflow-wrap: anywhere; user-select: text`;
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
