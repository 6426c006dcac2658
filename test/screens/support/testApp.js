import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import App from '../../../App';
import { addProfile, NOW } from '../../fakes/documents';
import { createFakeAdapters } from '../../fakes/fakeAdapters';
import { buildPushSettings } from '../../support/builders';
import { flushUpdates } from './userActions';

jest.mock('firebase/auth', () => require('../../fakes/firebase/auth'));
jest.mock('firebase/firestore', () => require('../../fakes/firebase/firestore'));
jest.mock('firebase/functions', () => require('../../fakes/firebase/functions'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// With a cold transform cache, a file's first test also compiles React Native's lazy modules.
jest.setTimeout(180_000);

// React's development build reads the clock for each fiber and captures a stack for each element.
// The preset's recording clock and Jest's limit of 100 frames would make both slow.
performance.now = () => Date.now();
Error.stackTraceLimit = 10;

/** The whole app on one phone. Lena is signed in, and Mara and Tom have profiles too. */
class TestApp {
  adapters = createFakeAdapters();
  auth = this.adapters.firebase.auth;
  db = this.adapters.firebase.db;
  functions = this.adapters.firebase.functions;
  appStateListeners = new Set();

  constructor() {
    this.auth.setUser({ uid: 'lena', displayName: null });
    addProfile(this.db, 'lena', { displayName: 'Lena Vogel' });
    addProfile(this.db, 'mara', { displayName: 'Mara Klein' });
    addProfile(this.db, 'tom', { displayName: 'Tom Berg' });

    focusManager.setFocused(true);
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((eventType, listener) => {
      const subscription = { listener, remove: () => this.appStateListeners.delete(subscription) };
      this.appStateListeners.add(subscription);
      return subscription;
    });
  }

  /** `linkPath` is the path of the link that launches the app, if one does. */
  async launch(linkPath) {
    const { links } = this.adapters;
    if (linkPath) links.emit(links.createUrl(linkPath));
    render(<App adapters={this.adapters} />);
    await flushUpdates();
  }

  /** Ends the process and launches again. Only the storage and the server keep their state. */
  async restart(linkPath) {
    screen.unmount();
    this.db.resetClient();
    await this.launch(linkPath);
  }

  async openLink(linkPath) {
    const { links } = this.adapters;
    act(() => links.emit(links.createUrl(linkPath)));
    await flushUpdates();
  }

  async setConnected(isConnected) {
    this.db.setReachable(isConnected);
    act(() => this.adapters.connectivity.emit(isConnected));
    await flushUpdates();
  }

  async setAppState(appState) {
    AppState.currentState = appState;
    act(() => [...this.appStateListeners].forEach(({ listener }) => listener(appState)));
    await flushUpdates();
  }

  /** Sets up a phone on which Lena enabled notifications earlier. */
  enableNotifications(overrides) {
    this.adapters.pushGateway.isGranted = true;
    this.db.set('pushSettings/lena', buildPushSettings('lena', overrides));
  }
}

/** The current test's app. It is not launched yet. */
export let app;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW });
  app = new TestApp();
});
