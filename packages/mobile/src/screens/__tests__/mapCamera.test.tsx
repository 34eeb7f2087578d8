import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';
import {
  CITY_CENTER,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import { createMapResponse } from '../../__tests__/support/mapFactories';
import {
  api,
  device,
  moveDevice,
  pressControl,
  pressPostCard,
  renderApp,
} from '../../__tests__/support/testApp';
import {
  fireMapEvent,
  getCameraRegion,
  openMap,
  panMap,
  pressMarker,
  reportRegion,
  servePosts,
  waitForCamera,
} from '../../__tests__/support/testMap';
import { GoogleMapView } from '../../native/GoogleMapView';

// Like react-native-maps, the mock mounts its children only after onMapReady.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MockMapView extends Component {
    state = { isReady: false };
    render() {
      const { children, onMapReady, ...props } = this.props;
      return createElement(
        'MapView',
        {
          ...props,
          onMapReady: () => this.setState({ isReady: true }, onMapReady),
        },
        this.state.isReady && children
      );
    }
  }
  MockMapView.prototype.animateToRegion = jest.fn();
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: 'google' };
});

const PIN_LABEL = 'Food truck, Unverified';
const PANNED_CENTER = { lat: 41.92, lng: -87.67 };
const post = createPost({ position: { lat: 41.91, lng: -87.66 } });

beforeEach(() => servePosts([post]));

describe('the camera', () => {
  it('fits the search radius', async () => {
    await openMap();

    expect(getCameraRegion()).toMatchObject({
      latitude: 41.908,
      longitude: -87.677,
      latitudeDelta: expect.closeTo(0.057, 3),
    });
  });

  it('is not animated before onMapReady', async () => {
    await renderApp();

    await pressControl(/^Map/);
    await waitForCamera();

    expect(device.map.animateToRegion).not.toHaveBeenCalled();
  });

  it('fits a new radius, also after a pan', async () => {
    await openMap();
    await panMap(PANNED_CENTER);

    await pressControl('Radius, 3 km');
    fireEvent.press(screen.getByText('10 km'));
    await waitForCamera();

    expect(getCameraRegion()).toMatchObject({
      latitude: 41.908,
      latitudeDelta: expect.closeTo(0.191, 3),
    });
  });

  it('is not animated when the device moves 300 m after a pan', async () => {
    await openMap();
    await panMap(PANNED_CENTER);
    device.map.animateToRegion.mockClear();

    await moveDevice(offsetNorth(CITY_CENTER, 300));
    await waitForCamera();

    expect(device.map.animateToRegion).not.toHaveBeenCalled();
  });

  it('centers a pressed pin at the same zoom through GoogleMapView', async () => {
    device.map.MapView = GoogleMapView;
    await openMap();
    await reportRegion(CITY_CENTER, { isGesture: true, longitudeDelta: 0.05 });

    await pressMarker(PIN_LABEL);

    expect(MapView.prototype.animateToRegion).toHaveBeenLastCalledWith(
      expect.objectContaining({ longitude: -87.66, longitudeDelta: 0.05 }),
      350
    );
  });
});

describe('after a radius change on another tab', () => {
  beforeEach(async () => {
    await openMap();
    await pressControl(/^Feed/);
    await pressControl('Radius, 3 km');
    await pressControl(/10 km/, 'radio');
    await pressControl(/^Map/);
    await waitForCamera();
    await fireMapEvent('mapReady');
  });

  it('the outline has the new radius', () => {
    expect(screen.getByTestId('radius-outline')).toHaveProp('radius', 10_000);
  });

  it('the camera fits the new radius', () => {
    expect(getCameraRegion().latitudeDelta).toBeCloseTo(0.191, 3);
  });
});

describe('the map opened from a post that the filters exclude', () => {
  async function openMapFromDetail() {
    await pressPostCard('Tacos on Damen');
    await pressControl('Show on the map');
    await fireMapEvent('mapReady');
  }

  beforeEach(async () => {
    api.onGet('/map').reply(200, createMapResponse([]));
    await renderApp();
    await openMapFromDetail();
  });

  it('shows the post’s pin', () => {
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('centers the camera on the post', () => {
    expect(getCameraRegion()).toMatchObject({
      latitude: 41.91,
      longitude: -87.66,
    });
  });

  it('shows the post’s card on a second "Show on the map"', async () => {
    await pressControl('Close');
    await pressControl(/^Feed/);

    await openMapFromDetail();

    expect(screen.getByTestId('map-card')).toHaveTextContent(/Tacos on Damen/);
  });

  it('shows the not-found notice when the post is deleted', async () => {
    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
  });
});
