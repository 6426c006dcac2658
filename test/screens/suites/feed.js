import { act, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';

import { addBlock, addFriend, addRun, addRuns, MINUTE_MS, RUN_TITLE } from '../../fakes/documents';
import { app } from '../support/testApp';
import {
  advanceTime,
  flushUpdates,
  getButton,
  getHeading,
  getRunTitles,
  openTab,
  press,
} from '../support/userActions';

const SLOW_CONNECTION_DELAY_MS = 4000;

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);

describe('Feed', () => {
  test('offers to post a run when there is none', async () => {
    await app.launch();
    expect(getHeading('No upcoming runs near you – post one.')).toBeOnTheScreen();

    await press('Post a run');
    expect(getButton('Post run')).toBeOnTheScreen();
  });

  test('lists open, friends and own private runs by start, and no others', async () => {
    addFriend(app.db, 'tom');
    const overridesByNumber = {
      1: { visibility: 'friends', hostId: 'tom' },
      2: { visibility: 'friends' },
      3: { visibility: 'private', viewerState: 'invited' },
      4: { visibility: 'private' },
      5: { status: 'cancelled', viewerState: 'going' },
      6: { visibility: 'request' },
    };
    addRuns(app.db, 6, (number) => overridesByNumber[number]);
    await app.launch();

    expect(getRunTitles()).toEqual(['Run 1', 'Run 3', 'Run 6']);
  });

  test('hides the runs of a blocked host', async () => {
    addRuns(app.db, 2, (number) => ({ hostId: number === 1 ? 'tom' : 'mara' }));
    addBlock(app.db, 'tom');
    await app.launch();

    expect(getRunTitles()).toEqual(['Run 2']);
  });

  test('marks a started run, and drops it three hours after its start', async () => {
    addRun(app.db, { localDate: '2027-02-01', localTime: '06:01' });
    await app.launch();
    expect(getButton(/Started$/)).toBeOnTheScreen();

    await advanceTime(2 * MINUTE_MS);
    expect(getRunTitles()).toEqual([]);
  });

  test('offers to clear filters that match nothing', async () => {
    addRun(app.db, { localDate: '2027-02-04' });
    await app.launch();
    await press('Today', 'radio');
    expect(getHeading('No match for these filters')).toBeOnTheScreen();

    await press('Clear filters');
    expect(getRunTitles()).toEqual([RUN_TITLE]);
  });

  test('pages on until a run matches the distance filter', async () => {
    addRuns(app.db, 40, (number) => ({ distanceKm: number === 40 ? 4 : 10 }));
    await app.launch();
    await press('Distance filter: any');
    await press('Up to 5 km', 'radio');
    await press('Show runs');

    expect(getRunTitles()).toEqual(['Run 40']);
  });

  test('shows an error with Retry when the runs fail to load', async () => {
    addRun(app.db);
    app.db.readErrorCodes.set('runs', 'internal');
    await app.launch();
    expect(getHeading('That didn’t load')).toBeOnTheScreen();

    app.db.readErrorCodes.clear();
    await press('Retry');
    expect(getRunTitles()).toEqual([RUN_TITLE]);
  });

  test('keeps its cached runs and offers Retry when the update fails', async () => {
    addRun(app.db);
    await app.launch();
    app.db.readErrorCodes.set('runs', 'internal');
    await app.restart();
    expect(getRunTitles()).toEqual([RUN_TITLE]);

    app.db.readErrorCodes.clear();
    await press('Couldn’t update. Retry');
    expect(screen.queryByText('Couldn’t update. Retry')).toBeNull();
  });

  test('keeps its runs under the pull-to-refresh spinner until the server answers', async () => {
    addRun(app.db);
    await app.launch();
    app.db.setReachable(false);
    act(() => getRefreshControl().props.onRefresh());
    await flushUpdates();
    expect(getRefreshControl().props.refreshing).toBe(true);
    expect(getRunTitles()).toEqual([RUN_TITLE]);

    app.db.setReachable(true);
    await flushUpdates();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});

describe('Feed without the server', () => {
  test('renders from the cache at a cold start, with no answer from Auth or Firestore', async () => {
    addRun(app.db);
    await app.launch();
    app.auth.isResponsive = false;
    app.db.setReachable(false);
    await app.restart();

    expect(getRunTitles()).toEqual([RUN_TITLE]);
  });

  test('shows a skeleton, then the slow-connection banner, when nothing is cached', async () => {
    app.db.stalledPaths.add('runs');
    await app.launch();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText(/Slow connection/)).toBeNull();

    await advanceTime(SLOW_CONNECTION_DELAY_MS);
    expect(screen.getByText(/Slow connection/)).toBeOnTheScreen();
  });

  test('shows the offline banner, and catches up on reconnect', async () => {
    addRun(app.db);
    await app.launch();
    await app.setConnected(false);
    addRun(app.db, { id: 'run-2', title: 'Late loop', localTime: '21:00' });
    await flushUpdates();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(getRunTitles()).toEqual([RUN_TITLE]);

    await app.setConnected(true);
    expect(screen.queryByText(/You’re offline/)).toBeNull();
    expect(getRunTitles()).toEqual([RUN_TITLE, 'Late loop']);
  });

  test('keeps a joined run cached after it moves beyond the loaded page', async () => {
    addRuns(app.db, 12, (number) => ({ viewerState: number === 12 ? 'going' : null }));
    await app.launch();
    act(() => screen.UNSAFE_getByType(FlatList).props.onEndReached());
    await advanceTime(1000);
    act(() => getRefreshControl().props.onRefresh());
    await flushUpdates();

    await app.setConnected(false);
    await app.restart();
    await openTab('My runs');
    expect(getRunTitles()).toEqual(['Run 12']);
  });
});
