import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import { device, showSystemBanner, subscribeToDeviceEvent } from './device';

const BASE_URL = `${window.location.origin}/`;
let launchUrl = window.location.href === BASE_URL ? null : window.location.href;
// A reload then acts as a plain restart, and does not open the link again.
window.history.replaceState(null, '', BASE_URL);

export const links = {
  createUrl: (path) => `${BASE_URL}${path}`,

  subscribe(onUrl) {
    if (launchUrl) onUrl(launchUrl);
    launchUrl = null;
    return subscribeToDeviceEvent('link', onUrl);
  },
};

export const shareSheet = {
  async shareText(message) {
    device.sharedTexts.push(message);
    showSystemBanner(`Share sheet (click to copy)\n${message}`, () => setStringAsync(message));
  },

  async shareJsonFile({ fileName, json }) {
    device.sharedFiles.push({ fileName, json });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
};

export const calendar = {
  async addEvent(calendarEvent) {
    const { title, startsAt, location } = calendarEvent;
    device.calendarEvents.push(calendarEvent);
    showSystemBanner(`Calendar\n${title}\n${new Date(startsAt).toLocaleString()}\n${location}`);
  },
};

export const system = {
  async openSettings() {
    device.settingsOpenCount += 1;
    showSystemBanner('A phone opens its system settings here.');
  },

  async openDirections(destination) {
    device.directions.push(destination);
    showSystemBanner(`Directions\n${destination.label}\n${destination.lat}, ${destination.lng}`);
  },

  async openUrl(url) {
    device.openedUrls.push(url);
    showSystemBanner(`A phone opens ${url}`);
  },

  async copyText(text) {
    device.copiedTexts.push(text);
    await setStringAsync(text);
  },

  playHaptic: async () => {},
  createId: () => randomUUID(),
};
