import { screen } from '@testing-library/react-native';
import { CITY_CENTER, offsetNorth } from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import {
  createDensePins,
  createMapResponse,
} from '../../__tests__/support/mapFactories';
import {
  advanceTime,
  api,
  device,
  moveDevice,
} from '../../__tests__/support/testApp';
import { openMap, reportRegion } from '../../__tests__/support/testMap';

describe('with 2,000 posts', () => {
  let Marker;
  let Circle;

  async function openDenseMap(sensitivePercent = 10) {
    const pins = createDensePins({ radiusM: 10_000, sensitivePercent });
    api.onGet('/map').reply(200, createMapResponse(pins));
    Marker = jest.spyOn(device.map, 'Marker');
    Circle = jest.spyOn(device.map, 'Circle');
    await openMap();
    await advanceTime(500);
    Marker.mockClear();
    Circle.mockClear();
    return pins;
  }

  function listRenderedFeatures() {
    return [...Marker.mock.calls, ...Circle.mock.calls].map(
      ([props]) => props.testID
    );
  }

  it.each([0, 30, 100])(
    'mounts at most 100 markers when %i%% are sensitive',
    async sensitivePercent => {
      await openDenseMap(sensitivePercent);

      await reportRegion(CITY_CENTER, {
        isGesture: true,
        longitudeDelta: 0.15,
      });

      const features = screen.getAllByTestId(
        /^(map-(pin|area|cluster)-|user-dot)/
      );
      expect(features.length).toBeGreaterThan(20);
      expect(features.length).toBeLessThanOrEqual(100);
    }
  );

  it('renders one marker for a post:state event', async () => {
    const pins = await openDenseMap();

    await publishEvent('post:state', {
      post_id: pins[10].id,
      revision: 1,
      state: 'disputed',
    });

    expect(listRenderedFeatures()).toHaveLength(1);
  });

  it('renders no marker for a vote that keeps the trust state', async () => {
    const pins = await openDenseMap();

    await publishEvent('post:state', {
      post_id: pins[10].id,
      revision: 1,
      state: pins[10].state,
    });

    expect(listRenderedFeatures()).toEqual([]);
  });

  it('renders only the user’s dot for a new fix', async () => {
    await openDenseMap();

    await moveDevice(offsetNorth(CITY_CENTER, 20));

    expect(listRenderedFeatures()).toEqual(['user-dot']);
  });
});
