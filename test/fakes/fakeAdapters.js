import { useImperativeHandle, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { createFakeGeocoder } from './fakeGeocoder';
import { createFakeStorage } from './fakeStorage';
import { FakeAuth } from './firebase/auth';
import { FakeDatabase } from './firebase/FakeDatabase';
import { FakeFunctions } from './firebase/functions';

/** `emit` reaches current subscribers; without any, the first one to subscribe gets the value. */
function createEventSource() {
  const listeners = new Set();
  const queuedValues = [];
  return {
    subscribe(listener) {
      listeners.add(listener);
      queuedValues.splice(0).forEach((value) => listener(value));
      return () => listeners.delete(listener);
    },
    emit(value) {
      if (listeners.size === 0) queuedValues.push(value);
      listeners.forEach((listener) => listener(value));
    },
  };
}

/** Renders each marker as a button. The `map` element's `region` prop is the region in view. */
function FakeMapView({ ref, initialRegion, markers, circles, onRegionChange }) {
  const [region, setRegion] = useState(initialRegion);
  useImperativeHandle(ref, () => ({
    animateToRegion(nextRegion) {
      setRegion(nextRegion);
      onRegionChange(nextRegion, { isGesture: false });
    },
  }));
  return (
    <View testID="map" {...{ region, markers, circles, onRegionChange }}>
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Once opened, shows an input that is labelled `<label> picker`. */
function FakeDateTimePicker({ label, value, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {children(() => setIsOpen(true))}
      {isOpen && <TextInput aria-label={`${label} picker`} value={value} onChangeText={onChange} />}
    </>
  );
}

/** `reminders` holds what is scheduled. `isAllowed` is the user's answer to the system prompt. */
function createFakePushGateway() {
  const taps = createEventSource();
  const pushGateway = {
    isAllowed: true,
    isGranted: false,
    reminders: [],
    requestPermission: jest.fn(async () => {
      pushGateway.isGranted = pushGateway.isAllowed;
      return pushGateway.isGranted;
    }),
    getPermission: async () => pushGateway.isGranted,
    registerDevice: jest.fn(async () => 'device-token'),
    present: jest.fn(),
    replaceReminders(reminders) {
      pushGateway.reminders = reminders;
    },
    clearAll: jest.fn(() => pushGateway.replaceReminders([])),
    subscribeToTaps: taps.subscribe,
    emitTap: taps.emit,
  };
  return pushGateway;
}

function createFakeConnectivity() {
  const changes = createEventSource();
  let isConnected = true;
  return {
    subscribe(onChange) {
      const unsubscribe = changes.subscribe(onChange);
      onChange(isConnected);
      return unsubscribe;
    },
    emit(nextIsConnected) {
      isConnected = nextIsConnected;
      changes.emit(isConnected);
    },
  };
}

/** The `adapters` prop of <App>, with functions that record their calls. */
export function createFakeAdapters() {
  let idCount = 0;
  return {
    firebase: { auth: new FakeAuth(), db: new FakeDatabase(), functions: new FakeFunctions() },
    storage: createFakeStorage(),
    appInfo: { version: '1.0.0', supportEmail: 'support@kiezrun.test', emailLinkSettings: {} },
    connectivity: createFakeConnectivity(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    geocoder: createFakeGeocoder(),
    location: { readPosition: jest.fn(async () => null) },
    photoPicker: { pickPhoto: jest.fn(async () => null) },
    googleSignIn: { getIdToken: jest.fn(async () => null), signOut: jest.fn() },
    pushGateway: createFakePushGateway(),
    links: { ...createEventSource(), createUrl: (path) => `https://kiezrun.test/${path}` },
    shareSheet: { shareText: jest.fn(), shareJsonFile: jest.fn() },
    calendar: { addEvent: jest.fn() },
    system: {
      openSettings: jest.fn(),
      openDirections: jest.fn(),
      openUrl: jest.fn(),
      copyText: jest.fn(),
      playHaptic: jest.fn(),
      createId: () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`,
    },
  };
}
