import { screen } from '@testing-library/react-native';

import { getCity } from 'kiezrun-functions/domain/cities';

import { addClub, addRun, addRuns, APPROXIMATE_POINT } from '../../fakes/documents';
import { MEETING_POINT } from '../../support/builders';
import { app } from '../support/testApp';
import { getButton, getHeading, getRunTitles, openTab, press } from '../support/userActions';

const getMapProps = () => screen.getByTestId('map').props;

async function openDiscover() {
  await app.launch();
  await openTab('Discover');
}

describe('Discover', () => {
  test('centers on the home city when the location is denied, and says so on request', async () => {
    await openDiscover();
    expect(getMapProps().region.longitude).toBe(getCity('berlin').lng);
    expect(getHeading('Nothing planned here yet')).toBeOnTheScreen();

    await press('Center the map');
    expect(screen.getByRole('alert', { name: /No location available/ })).toBeOnTheScreen();
  });

  test('reads the location once, when it first opens, and never stores it', async () => {
    const { readPosition } = app.adapters.location;
    readPosition.mockResolvedValue({ lat: 52.481234, lng: 13.431234 });
    await app.launch();
    expect(readPosition).not.toHaveBeenCalled();

    await openTab('Discover');
    await app.setAppState('background');
    await app.setAppState('active');
    await press('Center the map');
    expect(getMapProps().region.longitude).toBe(13.431234);
    expect(readPosition).toHaveBeenCalledTimes(1);
    expect(app.adapters.storage.getContents()).not.toContain('13.431234');
  });

  test.each([
    ['requested', APPROXIMATE_POINT.approxLat, 1],
    ['going', MEETING_POINT.meetLat, 0],
  ])('pins a request run in state %s at latitude %p', async (viewerState, lat, circleCount) => {
    addRun(app.db, { visibility: 'request', viewerState });
    await openDiscover();

    expect(getMapProps().markers).toMatchObject([{ lat: expect.closeTo(lat, 4) }]);
    expect(getMapProps().circles).toHaveLength(circleCount);
  });

  test('previews only the runs of the tapped pin', async () => {
    addRuns(app.db, 3, (number) => (number === 2 ? { meetLng: 13.35 } : {}));
    await openDiscover();
    await press('2 runs');

    expect(getRunTitles()).toEqual(['Run 1', 'Run 3']);
  });

  test('switches to the clubs of the city', async () => {
    addClub(app.db);
    await openDiscover();
    await press('Clubs', 'radio');

    expect(getButton(/Canal Crew/)).toBeOnTheScreen();
  });
});
