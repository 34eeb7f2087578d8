import {
  checkMultiple,
  emitError,
  emitFix,
  Geolocation,
  getFailure,
  location,
  Platform,
  POSITION,
  requestMultiple,
  startWatch,
} from '../../__tests__/support/nativeLocation';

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
