import {
  checkLocationAccuracy,
  checkMultiple,
  emitError,
  emitFix,
  Geolocation,
  getFailure,
  location,
  nativeWatches,
  Platform,
  POSITION,
  startWatch,
} from '../../__tests__/support/nativeLocation';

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
