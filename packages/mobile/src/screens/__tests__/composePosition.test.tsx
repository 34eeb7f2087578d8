import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  dragPin,
  getLastPostRequest,
  mockComposeApi,
  mockPreview,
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
import {
  advanceTime,
  api,
  device,
  listRequests,
  moveDevice,
  pressControl,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

beforeEach(mockComposeApi);

describe('the position', () => {
  it('is the dragged pin’s', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.91, lng: -87.68 });
  });

  it('is the device’s again after a reset', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });
    await pressControl('Reset pin');

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.908, lng: -87.677 });
  });

  it('is the manual area’s without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));
    await startPost('Deal', { preferences: { manualPlace: CHICAGO } });

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.85, lng: -87.65 });
  });

  it('is read again when the last fix is stale', async () => {
    await startPost();
    await advanceTime(2 * MINUTE_MS);
    device.location.requestPosition.mockResolvedValue(
      createFix({ lat: 42, lng: -88 })
    );

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 42, lng: -88 });
  });

  it('comes with a warning when the fix is imprecise', async () => {
    device.location.getPosition.mockResolvedValue(
      createFix(CITY_CENTER, 2_000)
    );

    await startPost();

    expect(screen.getByText(/Your position isn’t precise/)).toBeVisible();
  });

  it('ignores GPS jitter', async () => {
    await startPost();

    await moveDevice(offsetNorth(CITY_CENTER, 10));

    expect(listRequests('get', '/post-preview')).toHaveLength(1);
  });

  it('is said to be public unless the post is sensitive', async () => {
    await startPost();

    expect(screen.getByText('Everyone will see the exact spot')).toBeVisible();
  });

  it('shows as the server’s approximate area when sensitive', async () => {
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

  it('offers no confirmation of the user’s own post', async () => {
    await startPost('Deal', { user: createUser({ id: post.author.id }) });

    expect(screen.getByText('You posted this')).toBeVisible();
    expect(screen.queryByText('Confirm this instead')).toBeNull();
  });
});
