import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  confirmPicker,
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
  createErrorBody,
  createFix,
  createPost,
  createUser,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  device,
  listRequests,
  moveDevice,
  press,
  renderApp,
  typeText,
} from '../../__tests__/support/testApp';
import { LocationError } from '../../services/deviceServices';

beforeEach(mockComposeApi);

describe('posting', () => {
  it('needs only a category and a title', async () => {
    await startPost();

    await press('Post');

    expect(getLastPostRequest()).toEqual({
      id: expect.any(String),
      category: 'deal',
      title: 'Half-price espresso',
      body: '',
      details: {},
      lat: 41.908,
      lng: -87.677,
      is_sensitive: false,
      photo_ids: [],
    });
  });

  it('replaces the form with the post’s detail', async () => {
    await startPost();

    await press('Post');

    expect(screen.getByText('Half-price espresso')).toBeVisible();
    expect(
      screen.queryByText('New post', { includeHiddenElements: true })
    ).toBeNull();
  });

  it('refetches the feed around the new post', async () => {
    await startPost();
    await moveDevice({ lat: 41.909, lng: -87.677 });

    await press('Post');

    expect(listRequests('get', '/feed').at(-1).params.lat).toBe(41.909);
  });

  it('sends a picked start with the selected duration', async () => {
    await startPost('Traffic');
    await pickTime(/^Change start/, '2026-06-16T14:00:00.000Z');
    await press('30 min', 'radio');

    await press('Post');

    expect(getLastPostRequest()).toMatchObject({
      starts_at: '2026-06-16T14:00:00.000Z',
      ends_at: '2026-06-16T14:30:00.000Z',
    });
  });
});

describe('details', () => {
  it('sends choice, text and time fields', async () => {
    await startPost('Lost pet');
    await press('Dog', 'radio');
    await typeText('Name', ' Biscuit ');
    await press(/^Last seen/);
    await confirmPicker('2026-06-15T13:15:00.000Z');

    await press('Post');

    expect(getLastPostRequest().details).toEqual({
      species: 'dog',
      pet_name: 'Biscuit',
      last_seen_at: '2026-06-15T13:15:00.000Z',
    });
  });

  it('omits fields that were cleared', async () => {
    await startPost('Event');
    await typeText('Venue', '   ');
    await press('Wheelchair accessible', 'switch');
    await press('Wheelchair accessible', 'switch');

    await press('Post');

    expect(getLastPostRequest().details).toEqual({});
  });

  it('keeps them when the category is switched and back', async () => {
    await startPost();
    await typeText('Shop', 'Corner Roasters');

    await press('Event', 'radio');
    await press('Deal', 'radio');

    expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Corner Roasters');
  });

  it('ignores those of another category', async () => {
    await startPost();
    await typeText('Shop', 'x'.repeat(61));
    await press('Event', 'radio');

    await press('Post');

    expect(getLastPostRequest().details).toEqual({});
  });
});

describe('validation', () => {
  it('names each missing field', async () => {
    await renderApp();
    await openCompose();

    await press('Post');

    expect(screen.getByText('Choose a category')).toBeVisible();
    expect(screen.getByText('Use at least 3 characters')).toBeVisible();
  });

  it('refuses a detail over its limit', async () => {
    await startPost();
    await typeText('Shop', '🌮'.repeat(61));

    await press('Post');

    expect(screen.getByText('Use at most 60 characters')).toBeVisible();
    expect(getLastPostRequest()).toBeUndefined();
  });

  it('shows a time error as soon as the time is picked', async () => {
    await startPost();
    await pickTime(/^Change end/, getTimestamp(HOUR_MS));

    await pickTime(/^Change start/, getTimestamp(2 * HOUR_MS));

    expect(screen.getByText('The end must be after the start')).toBeVisible();
  });

  it.each(['title', 'ends_at', 'details.offer_text'])(
    'shows the server’s error for %s in the form',
    async path => {
      api
        .onPost('/posts')
        .reply(
          400,
          createErrorBody('validation_failed', { [path]: 'Change this' })
        );
      await startPost();

      await press('Post');

      expect(screen.getByText('Change this')).toBeVisible();
    }
  );
});

describe('the position', () => {
  it('is the dragged pin’s', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });

    await press('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.91, lng: -87.68 });
  });

  it('is the device’s again after a reset', async () => {
    await startPost();
    await dragPin({ lat: 41.91, lng: -87.68 });
    await press('Reset pin');

    await press('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.908, lng: -87.677 });
  });

  it('is the manual area’s without a device position', async () => {
    device.location.getPosition.mockRejectedValue(new LocationError('blocked'));
    await startPost('Deal', { preferences: { manualPlace: CHICAGO } });

    await press('Post');

    expect(getLastPostRequest()).toMatchObject({ lat: 41.85, lng: -87.65 });
  });

  it('is read again when the last fix is stale', async () => {
    await startPost();
    await advanceTime(2 * MINUTE_MS);
    device.location.requestPosition.mockResolvedValue(
      createFix({ lat: 42, lng: -88 })
    );

    await press('Post');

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

    await press('Sensitive location', 'switch');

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

    await press('Confirm this instead');

    expect(listRequests('put', voteUrl)[0].body.kind).toBe('confirm');
    expect(screen.queryByText('New post')).toBeNull();
  });

  it('keeps typed text as a draft after the confirmation', async () => {
    await startPost();

    await press('Confirm this instead');

    expect(await readStoredDraftJson()).toContain('Half-price espresso');
  });

  it('offers no confirmation of the user’s own post', async () => {
    await startPost('Deal', { user: createUser({ id: post.author.id }) });

    expect(screen.getByText('You posted this')).toBeVisible();
    expect(screen.queryByText('Confirm this instead')).toBeNull();
  });
});
