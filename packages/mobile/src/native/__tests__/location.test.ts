jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
  },
  checkLocationAccuracy: jest.fn(async () => 'full'),
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

const POSITION = { lat: 41.908, lng: -87.677 };
const nativeWatches = new Set();
let Geolocation, Platform, location;
let checkLocationAccuracy, checkMultiple, requestMultiple;

/** Emits a fix after the adapter's permission check has resolved. */
async function emitFix({ ageMs = 0, accuracy = 30, mocked = false } = {}) {
  await jest.advanceTimersByTimeAsync(0);
  const coords = { latitude: POSITION.lat, longitude: POSITION.lng, accuracy };
  nativeWatches.forEach(watch =>
    watch.onFix({ coords, timestamp: Date.now() - ageMs, mocked })
  );
}

async function emitError(name) {
  await jest.advanceTimersByTimeAsync(0);
  const codes = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 };
  nativeWatches.forEach(watch =>
    watch.onError({ ...codes, code: codes[name] })
  );
}

function getFailure(read) {
  return read.catch(error => error.failure);
}

async function startWatch() {
  const listeners = { onFix: jest.fn(), onError: jest.fn() };
  const stopWatch = location.watchPosition(listeners.onFix, listeners.onError);
  await jest.advanceTimersByTimeAsync(0);
  return { ...listeners, stopWatch };
}

// The adapter has module state, so each test reloads it.
beforeEach(() => {
  jest.resetModules();
  Geolocation = require('@react-native-community/geolocation');
  ({ Platform } = require('react-native'));
  ({
    checkLocationAccuracy,
    checkMultiple,
    requestMultiple,
  } = require('react-native-permissions'));
  ({ location } = require('../location'));

  jest.useFakeTimers();
  nativeWatches.clear();
  Platform.OS = 'ios';
  checkMultiple.mockResolvedValue({ whenInUse: 'granted' });
  Geolocation.watchPosition.mockImplementation((onFix, onError) => {
    const watch = { onFix, onError };
    nativeWatches.add(watch);
    return watch;
  });
  Geolocation.clearWatch.mockImplementation(watch =>
    nativeWatches.delete(watch)
  );
});

afterEach(() => {
  jest.useRealTimers();
});

describe('permission', () => {
  it('configures the library for foreground use only', async () => {
    await startWatch();

    expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
  });

  it('excludes the duration of the prompt from the 10 s timeout', async () => {
    checkMultiple.mockResolvedValue({ whenInUse: 'denied' });
    requestMultiple.mockReturnValue(
      new Promise(resolve =>
        setTimeout(resolve, 30_000, { whenInUse: 'granted' })
      )
    );

    const read = location.requestPosition();
    await jest.advanceTimersByTimeAsync(39_000);
    await emitFix();

    expect((await read).position).toEqual(POSITION);
  });

  it('reports a permanent denial as blocked', async () => {
    checkMultiple.mockResolvedValue({ whenInUse: 'blocked' });
    requestMultiple.mockResolvedValue({ whenInUse: 'blocked' });

    expect(await getFailure(location.requestPosition())).toBe('blocked');
  });

  it('never prompts from getPosition', async () => {
    checkMultiple.mockResolvedValue({ whenInUse: 'denied' });

    expect(await getFailure(location.getPosition())).toBe('denied');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it('rejects a pending read with blocked on PERMISSION_DENIED', async () => {
    const failure = getFailure(location.getPosition());

    await emitError('PERMISSION_DENIED');

    expect(await failure).toBe('blocked');
  });
});

describe('permission on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  it.each(['denied', 'blocked'])(
    'reports a prompt that ends as %s',
    async status => {
      checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'denied' });
      requestMultiple.mockResolvedValue({ fine: status, coarse: status });

      expect(await getFailure(location.requestPosition())).toBe(status);
      expect(requestMultiple).toHaveBeenCalledWith(['fine', 'coarse']);
    }
  );

  it('still reports a permanent denial on the next read', async () => {
    checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'denied' });
    requestMultiple.mockResolvedValue({ fine: 'blocked', coarse: 'blocked' });
    await getFailure(location.requestPosition());

    expect(await getFailure(location.getPosition())).toBe('blocked');
  });

  it('reads with approximate access, without prompting again', async () => {
    checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });

    const read = location.requestPosition();
    await emitFix({ accuracy: 2_000 });

    expect((await read).accuracyM).toBe(2_000);
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', { enableHighAccuracy: true, maximumAge: 60_000 }],
    ['denied', { enableHighAccuracy: false, maximumAge: 1_200_000 }],
  ])('with precise access %s, requests %j', async (fine, expected) => {
    checkMultiple.mockResolvedValue({ fine, coarse: 'granted' });

    await startWatch();

    expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject(expected);
  });
});

describe('a read', () => {
  it('times out after 10 s when the library never calls back', async () => {
    const failure = getFailure(location.requestPosition());

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toBe('timeout');
    expect(nativeWatches.size).toBe(0);
  });

  it('skips a cached fix older than 60 s', async () => {
    const read = location.getPosition();

    await emitFix({ ageMs: 61_000, accuracy: 5 });
    await emitFix({ accuracy: 40 });

    expect((await read).accuracyM).toBe(40);
  });

  it('waits for an accurate fix after a coarse one', async () => {
    const read = location.getPosition();

    await emitFix({ accuracy: 1_001 });
    await emitFix({ accuracy: 1_000 });

    expect((await read).accuracyM).toBe(1_000);
  });

  it('resolves with the last coarse fix after 10 s without an accurate one', async () => {
    const read = location.getPosition();

    await emitFix({ accuracy: 5_000 });
    await emitFix({ accuracy: 1_500 });
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await read).toMatchObject({ accuracyM: 1_500, isSignalWeak: true });
  });

  it('resolves immediately with a 15-minute-old coarse fix under reduced accuracy on iOS', async () => {
    checkLocationAccuracy.mockResolvedValue('reduced');
    const read = location.getPosition();

    await emitFix({ ageMs: 900_000, accuracy: 5_000 });

    expect((await read).accuracyM).toBe(5_000);
  });

  it('resolves with a fix that follows POSITION_UNAVAILABLE', async () => {
    const read = location.getPosition();

    await emitError('POSITION_UNAVAILABLE');
    await emitFix();

    expect((await read).position).toEqual(POSITION);
  });

  it('rejects with unavailable when no fix follows POSITION_UNAVAILABLE', async () => {
    const failure = getFailure(location.getPosition());

    await emitError('POSITION_UNAVAILABLE');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toBe('unavailable');
  });

  it('shares one native watch with a concurrent read', async () => {
    const reads = Promise.all([location.getPosition(), location.getPosition()]);

    await emitFix();
    await reads;

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});

describe('a watch', () => {
  it('restarts the native watch when getPosition is called', async () => {
    await startWatch();
    await emitFix();

    await Promise.all([location.getPosition(), emitFix()]);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
    expect(nativeWatches.size).toBe(1);
  });

  it('continues after a read ends', async () => {
    const { onFix } = await startWatch();
    await Promise.all([location.getPosition(), emitFix()]);

    await emitFix();

    expect(onFix).toHaveBeenCalledTimes(2);
  });

  it('clears the native watch when stopped', async () => {
    const { stopWatch } = await startWatch();

    stopWatch();

    expect(nativeWatches.size).toBe(0);
  });

  it('never starts if it is stopped during the permission check', async () => {
    location.watchPosition(jest.fn(), jest.fn())();
    await jest.advanceTimersByTimeAsync(0);

    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('reports a permission that was revoked in the background', async () => {
    checkMultiple.mockResolvedValue({ whenInUse: 'blocked' });

    const { onError } = await startWatch();

    expect(onError.mock.lastCall[0].failure).toBe('blocked');
  });
});

describe('mock locations', () => {
  it.each([
    ['android', true, true],
    ['android', false, false],
    ['ios', true, false],
  ])('on %s maps mocked %s to isMocked %s', async (os, mocked, expected) => {
    Platform.OS = os;

    const read = location.getPosition();
    await emitFix({ mocked });

    expect((await read).isMocked).toBe(expected);
  });
});
