import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import { pickTime } from '../../__tests__/support/compose';
import {
  createErrorBody,
  createFeed,
  createPost,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  listRequests,
  pressControl,
  pressPostCard,
  renderApp,
  setOnline,
  typeText,
} from '../../__tests__/support/testApp';

const post = createPost({
  details: { cuisine: 'Tacos', vendor_name: 'El Rey' },
  confirm_count: 2,
  created_at: getTimestamp(-29 * MINUTE_MS),
});
const postUrl = `/posts/${post.id}`;

beforeEach(async () => {
  api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
  api.onGet(postUrl).reply(200, post);
  api
    .onPatch(postUrl)
    .reply(({ data }) => [
      200,
      { ...post, ...JSON.parse(data), confirm_count: 0, revision: 1 },
    ]);
  await renderApp({ user: createUser({ id: post.author.id }) });
  await pressPostCard('Tacos on Damen');
  await pressControl('Edit');
});

describe('editing a post', () => {
  it('warns that the votes reset', () => {
    expect(screen.getByText(/resets this post’s 2 votes/)).toBeVisible();
  });

  it('sends the edited content with the unchanged times', async () => {
    await typeText('Title', 'Tacos on North');
    await typeText('Truck', '');

    await pressControl('Save changes');

    expect(listRequests('patch', postUrl)[0].body).toEqual({
      title: 'Tacos on North',
      body: '',
      details: { cuisine: 'Tacos' },
      starts_at: '2026-06-15T17:00:00.000Z',
      ends_at: '2026-06-15T19:00:00.000Z',
    });
  });

  it('keeps ends_at when the start changes', async () => {
    await pickTime(/^Change start/, '2026-06-15T18:00:00.000Z');

    await pressControl('Save changes');

    expect(listRequests('patch', postUrl)[0].body.ends_at).toBe(
      '2026-06-15T19:00:00.000Z'
    );
  });

  it('returns to the post detail with the edited title', async () => {
    await typeText('Title', 'Tacos on North');

    await pressControl('Save changes');

    expect(screen.getByText('Tacos on North')).toBeVisible();
  });

  it('sends nothing when only surrounding spaces changed', async () => {
    await typeText('Title', ' Tacos on Damen ');

    await pressControl('Save changes');

    expect(listRequests('patch', postUrl)).toEqual([]);
    expect(screen.queryByText('Edit post')).toBeNull();
  });

  it.each([
    [503, 'service_unavailable'],
    [401, 'unauthenticated'],
  ])('keeps the typed text after a %i', async (status, code) => {
    api.onPatch(postUrl).reply(status, createErrorBody(code));
    await typeText('Title', 'Tacos on North');

    await pressControl('Save changes');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tacos on North');
  });
});

describe('after a lost response to a stored edit', () => {
  beforeEach(async () => {
    await setOnline(false);
    api.onPatch(postUrl).reply(504);
    api
      .onGet(postUrl)
      .reply(200, { ...post, title: 'Tacos on North', revision: 1 });
    await typeText('Title', 'Tacos on North');
    await pressControl('Save changes');
  });

  it('closes the form without a second PATCH when the network returns', async () => {
    await setOnline(true);

    expect(
      screen.getByRole('heading', { name: 'Tacos on North' })
    ).toBeVisible();
    expect(listRequests('patch', postUrl)).toHaveLength(1);
  });

  it('warns in the discard dialog that the edit may be stored', async () => {
    await pressControl('Cancel');

    expect(screen.getByText(/If your last try went through/)).toBeOnTheScreen();
  });

  it('sends a second PATCH when the title is reverted', async () => {
    await typeText('Title', 'Tacos on Damen');

    await pressControl('Save changes');

    expect(listRequests('patch', postUrl)[1].body.title).toBe('Tacos on Damen');
  });
});

describe('leaving', () => {
  it('closes the form without a dialog when nothing changed', async () => {
    await pressControl('Cancel');

    expect(screen.queryByText('Edit post')).toBeNull();
  });

  it('keeps the changes when the confirmation dialog is canceled', async () => {
    await typeText('Notes', 'Cash only');

    await pressControl('Cancel');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cash only');
  });

  it('closes the form when the confirmation dialog is accepted', async () => {
    await typeText('Notes', 'Cash only');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(screen.queryByText('Edit post')).toBeNull();
  });
});

describe('when the edit window closes', () => {
  it('shows the 30-minute limit notice', async () => {
    await advanceTime(2 * MINUTE_MS);

    expect(
      screen.getByText(/only be edited in their first 30 min/)
    ).toBeVisible();
  });

  it('preserves unsaved text and disables the save button', async () => {
    await typeText('Notes', 'Cash only');

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cash only');
    expect(
      screen.getByRole('button', { name: 'Editing has closed' })
    ).toBeDisabled();
  });
});
