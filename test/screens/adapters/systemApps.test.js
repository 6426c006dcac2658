import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';

import { calendar } from '../../../adapters/calendar';
import { shareSheet } from '../../../adapters/shareSheet';
import { system } from '../../../adapters/system';

jest.mock('expo-calendar/legacy');
jest.mock('expo-sharing');

test('addEvent opens the event editor in the zone of the run', async () => {
  const details = { title: 'Lunch 5k', location: 'Mauerpark', notes: 'Easy' };
  await calendar.addEvent({ ...details, startsAt: 1000, endsAt: 2000, timezone: 'Europe/Berlin' });
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...details,
    startDate: new Date(1000),
    endDate: new Date(2000),
    timeZone: 'Europe/Berlin',
  });
});

test('shareText opens the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareSheet.shareText('Lunch 5k');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Lunch 5k' });
});

test('shareJsonFile shares a file with the latest contents', async () => {
  await shareSheet.shareJsonFile({ fileName: 'export.json', json: '{"version":1}' });
  await shareSheet.shareJsonFile({ fileName: 'export.json', json: '{}' });
  const file = new File(Paths.cache, 'export.json');
  expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await file.text()).toBe('{}');
});

test("openDirections opens the platform's maps app", async () => {
  await system.openDirections({ lat: 52.5, lng: 13.4, label: 'Café (north) & bar' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=52.5,13.4',
      android: 'geo:52.5,13.4?q=52.5,13.4(Caf%C3%A9%20north%20%26%20bar)',
    }),
  );
});

test('openSettings opens the system settings', async () => {
  await system.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
