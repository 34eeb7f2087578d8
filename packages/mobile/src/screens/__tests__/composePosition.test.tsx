import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  dragPin,
  getLastPostRequest,
  mockComposeApi,
  mockPreview,
  openCompose,
  pickTime,
  readStoredDraftJson,
  startPost,
} from '../../__tests__/support/compose';
import {
  CHICAGO,
  CITY_CENTER,
  createFix,
  createPost,
  createUser,
  offsetNorth,
} from '../../__tests__/support/factories';
import { storePostRequest } from '../../__tests__/support/postApi';
import {
  advanceTime,
  api,
  device,
  listRequests,
  moveDevice,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

beforeEach(mockComposeApi);

describe('the position', () => {
  it('is sent as the position of the dragged pin', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.91, lng: -87.68 });
  });

  it('is reset to the device position by "Move pin to my position"', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });
    await pressControl('Move pin to my position');

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.908, lng: -87.677 });
  });

  it('defaults to the manual area without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));
    await startPost('Deal', { preferences: { manualPlace: CHICAGO } });

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.85, lng: -87.65 });
  });

  it('is read again when the fix is stale at the first change', async () => {
    await renderApp();
    await advanceTime(2 * MINUTE_MS);
    device.location.requestPosition.mockResolvedValue(
      createFix({ lat: 42, lng: -88 })
    );
    await openCompose();

    await pressControl('Deal', 'radio');

    expect(JSON.parse(await readStoredDraftJson()).pinPosition).toEqual({
      lat: 42,
      lng: -88,
    });
  });

  it('is unchanged after a failed request, a 4.4 km move and a restart', async () => {
    api.onPost('/posts').networkError();
    await startPost('Traffic');
    await pressControl('Post');
    api.onPost('/posts').reply(storePostRequest);
    await moveDevice(offsetNorth(CITY_CENTER, 4_400));
    await restartApp();
    await openCompose();
    api.resetHistory();

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.908, lng: -87.677 });
  });

  it('shows its distance when the device is 4.4 km away', async () => {
    await startPost();

    await moveDevice(offsetNorth(CITY_CENTER, 4_400));

    expect(screen.getByText('The pin is 4.4 km from you.')).toBeVisible();
  });

  it('moves to a distant device with "Move it here"', async () => {
    await startPost();
    await moveDevice({ lat: 42, lng: -88 });

    await pressControl('Move it here');
    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 42, lng: -88 });
  });

  it('moves to a distant manual area with "Move it there"', async () => {
    await startPost('Deal', { preferences: { manualPlace: CHICAGO } });

    await pressControl('Move it there');
    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.85, lng: -87.65 });
  });

  it('is reset to the device position when an empty draft is reopened', async () => {
    await startPost();
    await typeText('Title', '');
    await pressControl('Cancel');
    await moveDevice({ lat: 42, lng: -88 });

    await openCompose();

    expect(screen.getByText('The pin is at your position.')).toBeVisible();
  });

  it('moves 50 m with a direction button', async () => {
    await startPost();

    await pressControl('Move pin east');

    expect(
      screen.getByText('The pin is 50 m east of your position.')
    ).toBeVisible();
  });

  it('shows a warning for a fix with an accuracy of 2 km', async () => {
    device.location.getPosition.mockResolvedValue(
      createFix(CITY_CENTER, 2_000)
    );

    await startPost();

    expect(screen.getByText(/Your position isn’t precise/)).toBeVisible();
  });

  it('causes no new preview request after a 10 m move', async () => {
    await startPost();

    await moveDevice(offsetNorth(CITY_CENTER, 10));

    expect(listRequests('get', '/post-preview')).toHaveLength(1);
  });

  it('shows the exact-position notice for a post that is not sensitive', async () => {
    await startPost();

    expect(screen.getByText('Everyone will see the exact spot')).toBeVisible();
  });

  it('is shown as a 600 m circle at display_position when sensitive', async () => {
    mockPreview({ display_position: { lat: 41.907, lng: -87.676 } });
    await startPost();

    await pressControl('Sensitive location', 'switch');

    expect(screen.getByTestId('shaded-circle').props).toMatchObject({
      center: { latitude: 41.907, longitude: -87.676 },
      radius: 600,
    });
  });

  it.each(['Safety', 'Lost pet'])(
    'is locked as sensitive for %s',
    async label => {
      await startPost(label);

      expect(
        screen.getByRole('switch', {
          name: 'Sensitive location',
          checked: true,
        })
      ).toBeDisabled();
    }
  );
});

describe('duplicate suggestions', () => {
  const post = createPost({ category: 'deal' });
  const voteUrl = `/posts/${post.id}/vote`;

  beforeEach(() => {
    mockPreview({ similar_posts: [post] });
    api.onPut(voteUrl).reply(200, { ...post, viewer_vote: 'confirm' });
  });

  it('are requested for the picked times', async () => {
    await startPost();

    await pickTime(/^Change start/, '2026-06-20T14:00:00.000Z');

    expect(listRequests('get', '/post-preview').at(-1).params).toMatchObject({
      starts_at: '2026-06-20T14:00:00.000Z',
      ends_at: '2026-06-20T17:00:00.000Z',
    });
  });

  it('are requested for the typed truck name', async () => {
    await startPost('Food truck');

    await typeText('Truck', 'El Rey');
    await advanceTime(400);

    expect(listRequests('get', '/post-preview').at(-1).params.subject).toBe(
      'El Rey'
    );
  });

  it('confirms the existing post instead of posting', async () => {
    await startPost();

    await pressControl('Confirm this instead');

    expect(listRequests('put', voteUrl)[0].body.kind).toBe('confirm');
    expect(screen.queryByText('New post')).toBeNull();
  });

  it('keeps typed text as a draft after the confirmation', async () => {
    await startPost();

    await pressControl('Confirm this instead');

    expect(await readStoredDraftJson()).toContain('Half-price espresso');
  });

  it('omit the Confirm button for the user’s own post', async () => {
    await startPost('Deal', { user: createUser({ id: post.author.id }) });

    expect(screen.getByText('You posted this')).toBeVisible();
    expect(screen.queryByText('Confirm this instead')).toBeNull();
  });
});
