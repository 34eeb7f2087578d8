import { HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  changeCategory,
  confirmPicker,
  getLastPostRequest,
  mockComposeApi,
  openCompose,
  pickTime,
  startPost,
} from '../../__tests__/support/compose';
import {
  createErrorBody,
  getTimestamp,
} from '../../__tests__/support/factories';
import {
  api,
  listRequests,
  moveDevice,
  pressControl,
  renderApp,
  typeText,
} from '../../__tests__/support/testApp';

beforeEach(mockComposeApi);

describe('posting', () => {
  it('sends default values when only the category and title are set', async () => {
    await startPost();

    await pressControl('Post');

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

    await pressControl('Post');

    expect(screen.getByText('Half-price espresso')).toBeVisible();
    expect(
      screen.queryByText('New post', { includeHiddenElements: true })
    ).toBeNull();
  });

  it('refetches the feed around the new post', async () => {
    await startPost();
    await moveDevice({ lat: 41.909, lng: -87.677 });

    await pressControl('Post');

    expect(listRequests('get', '/feed').at(-1).params.lat).toBe(41.909);
  });

  it('sends a picked start with the selected duration', async () => {
    await startPost('Traffic');
    await pickTime(/^Change start/, '2026-06-16T14:00:00.000Z');
    await pressControl('30 min', 'radio');

    await pressControl('Post');

    expect(getLastPostRequest()).toMatchObject({
      starts_at: '2026-06-16T14:00:00.000Z',
      duration_minutes: 30,
    });
  });

  it('shows "Shows under Tomorrow" for a start on the next day', async () => {
    await startPost();

    await pickTime(/^Change start/, '2026-06-16T14:00:00.000Z');

    expect(screen.getByText(/^Shows under Tomorrow/)).toBeVisible();
  });

  it.each([
    ['Traffic', 'Collision'],
    ['Safety', 'Flooding'],
  ])('for %s sends the option "%s" as the title', async (category, option) => {
    await renderApp();
    await openCompose();

    await pressControl(category, 'radio');
    await pressControl(option, 'radio');
    await pressControl('Post');

    expect(getLastPostRequest().title).toBe(option);
  });

  it('collapses the category grid once a category is chosen', async () => {
    await startPost('Deal');

    expect(screen.queryByRole('radio', { name: 'Event' })).toBeNull();
  });

  it('shows the duration hint for Lost pet', async () => {
    await startPost('Lost pet');

    expect(screen.getByText(/A search usually takes days/)).toBeVisible();
  });
});

describe('details', () => {
  it('sends choice, text and time fields', async () => {
    await startPost('Lost pet');
    await pressControl('Dog', 'radio');
    await typeText('Name', ' Biscuit ');
    await pressControl(/^Last seen/);
    await confirmPicker('2026-06-15T13:15:00.000Z');

    await pressControl('Post');

    expect(getLastPostRequest().details).toEqual({
      species: 'dog',
      pet_name: 'Biscuit',
      last_seen_at: '2026-06-15T13:15:00.000Z',
    });
  });

  it('omits fields that were cleared', async () => {
    await startPost('Event');
    await typeText('Venue', '   ');
    await pressControl('Wheelchair accessible', 'switch');
    await pressControl('Wheelchair accessible', 'switch');

    await pressControl('Post');

    expect(getLastPostRequest().details).toEqual({});
  });

  it('preserves a value after the category is changed and restored', async () => {
    await startPost();
    await typeText('Shop', 'Corner Roasters');

    await changeCategory('Event');
    await changeCategory('Deal');

    expect(screen.getByLabelText('Shop')).toHaveDisplayValue('Corner Roasters');
  });

  it('omits the values of another category', async () => {
    await startPost();
    await typeText('Shop', 'x'.repeat(61));
    await changeCategory('Event');

    await pressControl('Post');

    expect(getLastPostRequest().details).toEqual({});
  });
});

describe('validation', () => {
  it('shows an error for the missing category and title', async () => {
    await renderApp();
    await openCompose();

    await pressControl('Post');

    expect(screen.getByText('Choose a category')).toBeVisible();
    expect(screen.getByText('Use at least 3 characters')).toBeVisible();
  });

  it('rejects a detail over its limit', async () => {
    await startPost();
    await typeText('Shop', '🌮'.repeat(61));

    await pressControl('Post');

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

      await pressControl('Post');

      expect(screen.getByText('Change this')).toBeVisible();
    }
  );
});
