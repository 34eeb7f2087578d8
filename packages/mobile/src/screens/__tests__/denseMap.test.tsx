import { screen } from '@testing-library/react-native';
import { CITY_CENTER, offsetNorth } from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import {
  createDensePins,
  createMapResponse,
  createPin,
} from '../../__tests__/support/mapFactories';
import {
  advanceTime,
  api,
  device,
  moveDevice,
  pressControl,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { openMap, reportRegion } from '../../__tests__/support/testMap';
import * as postLists from '../../services/stores/postLists';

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

describe('the pin selector', () => {
  const pin = createPin();
  const { createPinSelector } = postLists;
  const selectPins = jest.fn();

  function publishVote() {
    return publishEvent('post:state', {
      post_id: pin.id,
      revision: 1,
      state: 'verified',
    });
  }

  beforeEach(async () => {
    jest
      .spyOn(postLists, 'createPinSelector')
      .mockImplementation((...parameters) =>
        selectPins.mockImplementation(createPinSelector(...parameters))
      );
    api.onGet('/map').reply(200, createMapResponse([pin]));
    await openMap();
    selectPins.mockClear();
  });

  afterEach(() => postLists.createPinSelector.mockRestore());

  it('runs once for a vote that re-renders the map', async () => {
    await publishVote();

    expect(selectPins).toHaveBeenCalledTimes(1);
  });

  it('does not run for a vote or a clock tick while the Feed tab is focused', async () => {
    await pressControl(/^Feed/);
    selectPins.mockClear();

    await publishVote();
    await advanceTime(5_000);

    expect(selectPins).toHaveBeenCalledTimes(0);
  });

  it('applies a vote from while the Map tab was unfocused, before any response', async () => {
    await pressControl(/^Feed/);
    await publishVote();
    api.onGet('/map').reply(withholdResponse);

    await pressControl(/^Map/);

    expect(screen.getByTestId(`map-pin-${pin.id}`)).toHaveAccessibleName(
      /Verified/
    );
  });
});
