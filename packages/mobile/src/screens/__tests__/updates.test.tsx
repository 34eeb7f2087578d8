import { screen, within } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createAuthor,
  createErrorBody,
  createUser,
} from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  listRequests,
  pressControl,
  pressPostCard,
  restartApp,
  socketServer,
  triggerEvent,
  typeText,
} from '../../__tests__/support/testApp';
import {
  createUpdate,
  listUpdateRequests,
  mockUpdates,
  openPost,
} from '../../__tests__/support/updates';

const user = createUser();

describe('the timeline', () => {
  it('marks only the update of the post’s author', async () => {
    const author = createAuthor();
    const updates = [createUpdate({ author }), createUpdate()];

    await openPost({ author, updates });

    expect(screen.getAllByText('Author')).toHaveLength(1);
    expect(
      within(screen.getByTestId(`update-${updates[0].id}`)).getByText('Author')
    ).toBeOnTheScreen();
  });

  it('shows a new update after update:created', async () => {
    const post = await openPost();
    const update = createUpdate({ post_id: post.id });
    mockUpdates(post, [update]);

    await triggerEvent(() =>
      socketServer.publish(post.room_id, 'update:created', update)
    );

    expect(screen.getByText('Second oven is on')).toBeOnTheScreen();
  });

  it('shows the fifth update only after "Show earlier updates"', async () => {
    await openPost({
      updates: [5, 4, 3, 2, 1].map(number =>
        createUpdate({ text: `Update ${number}` })
      ),
    });
    expect(screen.queryByText('Update 1')).toBeNull();

    await pressControl('Show earlier updates');

    expect(screen.getByText('Update 1')).toBeOnTheScreen();
  });

  it('deletes the viewer’s own update after a confirmation', async () => {
    const update = createUpdate({ author: user });
    const post = await openPost({ user, updates: [update] });
    api.onDelete(`/updates/${update.id}`).reply(204);
    mockUpdates(post, []);

    await pressControl('Delete your update');
    await pressControl('Delete');

    expect(screen.getByText('No updates yet.')).toBeOnTheScreen();
  });

  it('reports another user’s update', async () => {
    const update = createUpdate();
    await openPost({ updates: [update] });
    api.onPost('/reports').reply(204);

    await pressControl('Options for the update by @kedzie_k');
    await pressControl('Report update');
    await pressControl(/Spam/);

    expect(listRequests('post', '/reports')).toMatchObject([
      { body: { target_type: 'update', target_id: update.id } },
    ]);
  });

  it('shows a sign-in button instead of the input when signed out', async () => {
    await openPost({ user: null });

    expect(screen.getByText('Sign in to add an update')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your update')).toBeNull();
  });
});

describe('adding an update', () => {
  it('sends a one-tap text with the device position', async () => {
    const post = await openPost();

    await pressControl('Add update: Long line');

    expect(listUpdateRequests(post)).toEqual([
      { id: expect.any(String), text: 'Long line', ...CITY_CENTER },
    ]);
  });

  it('sends the author’s text without a position, and clears the input', async () => {
    const post = await openPost({ user, author: user });
    await typeText('Your update', 'Back at two');

    await pressControl('Send update');

    expect(listUpdateRequests(post)).toEqual([
      { id: expect.any(String), text: 'Back at two' },
    ]);
    expect(screen.getByLabelText('Your update')).toHaveDisplayValue('');
  });

  it('disables the one-tap texts while the input has text', async () => {
    await openPost();

    await typeText('Your update', 'Back at two');

    expect(
      screen.getByRole('button', { name: 'Add update: Long line' })
    ).toBeDisabled();
  });

  it('shows "Get closer to add an update" for update_distance_exceeded', async () => {
    const post = await openPost();
    api
      .onPost(`/posts/${post.id}/updates`)
      .reply(403, createErrorBody('update_distance_exceeded'));

    await pressControl('Add update: Long line');

    expect(screen.getByText('Get closer to add an update')).toBeOnTheScreen();
  });

  it('repeats the id and text after a network error and a restart', async () => {
    const post = await openPost();
    api.onPost(`/posts/${post.id}/updates`).networkError();
    await pressControl('Add update: Long line');
    await advanceTime(5_000);
    const [failedRequest] = listUpdateRequests(post);
    await restartApp();
    await pressPostCard('Tacos on Damen');
    api.resetHistory();

    await pressControl('Send update');

    expect(listUpdateRequests(post)[0]).toEqual(failedRequest);
  });
});
