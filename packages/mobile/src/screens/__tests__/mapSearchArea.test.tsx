import { screen } from '@testing-library/react-native';
import { CITY_CENTER, createPost } from '../../__tests__/support/factories';
import {
  api,
  device,
  listRequests,
  pressControl,
} from '../../__tests__/support/testApp';
import {
  getCameraRegion,
  openMap,
  panMap,
  pressMarker,
  reportRegion,
  servePosts,
  waitForCamera,
} from '../../__tests__/support/testMap';
import { LocationError } from '../../services/deviceServices';

const PIN_LABEL = 'Food truck, Unverified';
const PANNED_CENTER = { lat: 41.92, lng: -87.67 };
const post = createPost({ position: { lat: 41.91, lng: -87.66 } });

beforeEach(() => servePosts([post]));

describe('“Search this area”', () => {
  it('is absent after the app moves the camera', async () => {
    await openMap();

    await reportRegion(PANNED_CENTER, { isGesture: false });

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('is absent after a zoom on the center', async () => {
    await openMap();

    await reportRegion(CITY_CENTER, { isGesture: true, longitudeDelta: 0.01 });

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it.each(['/map', '/feed'])('requests %s at the panned center', async url => {
    await openMap();
    await panMap(PANNED_CENTER);

    await pressControl('Search this area');

    expect(listRequests('get', url).at(-1).params).toMatchObject(PANNED_CENTER);
  });

  it('labels a card’s distance "from search center"', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    await pressControl('Search this area');

    await pressMarker(PIN_LABEL);

    expect(screen.getByText('1.4 km from search center')).toBeOnTheScreen();
  });

  it('sends no camera command, so the zoom is kept', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    device.map.animateToRegion.mockClear();

    await pressControl('Search this area');
    await waitForCamera();

    expect(device.map.animateToRegion).not.toHaveBeenCalled();
  });

  it('disappears once pressed', async () => {
    await openMap();
    await panMap(PANNED_CENTER);

    await pressControl('Search this area');

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('sends a valid longitude across the antimeridian', async () => {
    await openMap();
    await panMap({ lat: -16.8, lng: 180.25 });

    await pressControl('Search this area');

    expect(listRequests('get', '/map').at(-1).params.lng).toBe(-179.75);
  });

  it('does not change the position that a vote sends', async () => {
    const voteUrl = `/posts/${post.id}/vote`;
    api.onPut(voteUrl).reply(200, post);
    await openMap();
    await panMap(PANNED_CENTER);
    await pressControl('Search this area');
    await pressMarker(PIN_LABEL);

    await pressControl(/^Confirm, 0,/);

    expect(listRequests('put', voteUrl)).toMatchObject([{ body: CITY_CENTER }]);
  });
});

describe('the locate button', () => {
  it('returns the camera to the user after a pan', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    device.map.animateToRegion.mockClear();

    await pressControl('Go to my location');
    await waitForCamera();

    expect(getCameraRegion().latitude).toBe(41.908);
  });

  it('is not canceled by the late end of a pan', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    device.map.animateToRegion.mockClear();

    await pressControl('Go to my location');
    await reportRegion(PANNED_CENTER, { isGesture: true });

    expect(getCameraRegion().latitude).toBe(41.908);
  });

  it('moves the search radius back to the device position', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    await pressControl('Search this area');

    await pressControl('Go to my location');

    expect(screen.getByTestId('radius-outline')).toHaveProp('center', {
      latitude: 41.908,
      longitude: -87.677,
    });
  });

  it('shows “Open settings” when the permission is blocked', async () => {
    device.location.requestPosition.mockRejectedValue(
      new LocationError('blocked')
    );
    await openMap();

    await pressControl('Go to my location');

    expect(screen.getByText('Open settings')).toBeOnTheScreen();
  });
});
