import { screen } from '@testing-library/react-native';
import {
  createErrorBody,
  createPhoto,
  createPost,
} from '../../__tests__/support/factories';
import {
  applyAction,
  createQueueItem,
  mockQueue,
  openQueue,
} from '../../__tests__/support/moderation';
import {
  api,
  listRequests,
  pressControl,
  setOnline,
} from '../../__tests__/support/testApp';

function listActionLabels() {
  return screen
    .getAllByRole('button', {
      name: /^(Hide|Keep hidden|Restore|Dismiss|Suspend author)$/,
    })
    .map(button => button.props.accessibilityLabel);
}

describe('a queue item', () => {
  it.each([
    ['its text', { text: 'Send a fee' }, 'Send a fee'],
    [
      'its details',
      { kind: { category: 'deal', details: { offer_text: 'Free money' } } },
      'Offer: Free money',
    ],
    [
      'its trust state while hidden',
      {
        hidden_by: 'reports',
        trust: { state: 'verified', confirm_count: 50, dispute_count: 0 },
      },
      'Verified',
    ],
    ['its report count', {}, '2 reports'],
    [
      'an auto-flag',
      { reasons: [{ reason: 'explicit_photo', report_count: 1 }] },
      'Auto-flagged',
    ],
    [
      'the question of an answer',
      { target_type: 'answer', kind: null, title: 'Any jobs?' },
      'In reply to “Any jobs?”',
    ],
  ])('shows %s', async (_description, fields, expectedText) => {
    await openQueue(createQueueItem(fields));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens its hidden post', async () => {
    const post = createPost({ state: 'hidden', body: 'Full text of the post' });
    api.onGet(`/posts/${post.id}`).reply(200, post);
    await openQueue(createQueueItem({ post_id: post.id }));

    await pressControl(/Open post$/);

    expect(screen.getByText('Full text of the post')).toBeOnTheScreen();
  });

  it('shows each of its photos', async () => {
    await openQueue(
      createQueueItem({ photos: [createPhoto(), createPhoto()] })
    );

    expect(screen.getAllByLabelText(/^View photo/)).toHaveLength(2);
  });

  it.each([
    ['is visible', {}, ['Dismiss', 'Hide', 'Suspend author']],
    [
      'is hidden by reports',
      { hidden_by: 'reports' },
      ['Restore', 'Keep hidden', 'Suspend author'],
    ],
    [
      'has a suspended author',
      { is_author_suspended: true },
      ['Dismiss', 'Hide'],
    ],
  ])(
    'shows the applicable actions when it %s',
    async (_description, fields, expectedLabels) => {
      await openQueue(createQueueItem(fields));

      expect(listActionLabels()).toEqual(expectedLabels);
    }
  );

  it('shows Restore in the Hidden tab when hidden_by is moderator', async () => {
    await openQueue(createQueueItem({ hidden_by: 'moderator' }), 'hidden');

    await pressControl('Hidden', 'tab');

    expect(listActionLabels()).toEqual(['Restore', 'Suspend author']);
  });
});

describe('a moderation action', () => {
  it.each([
    ['Hide', 'hide', null],
    ['Dismiss', 'dismiss', null],
    ['Restore', 'restore', 'reports'],
    ['Suspend author', 'suspend_author', null],
  ])('%s sends %s', async (label, action, hidden_by) => {
    const item = createQueueItem({ hidden_by });
    await openQueue(item);

    await applyAction(label);

    expect(listRequests('post', '/moderation/actions')).toMatchObject([
      {
        body: {
          target_type: 'post',
          target_id: item.target_id,
          action,
          expected_version: 7,
        },
      },
    ]);
  });

  it('is not sent when its confirmation is canceled', async () => {
    await openQueue(createQueueItem());

    await pressControl('Suspend author');
    await pressControl('Cancel');

    expect(listRequests('post', '/moderation/actions')).toEqual([]);
  });

  it('refreshes the queue', async () => {
    await openQueue(createQueueItem());
    mockQueue([]);

    await applyAction('Hide');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });

  it('shows the edited card and a warning after a 409', async () => {
    const item = createQueueItem({ hidden_by: 'reports' });
    await openQueue(item);
    mockQueue([{ ...item, title: 'Cheap pills', version: 8 }]);
    api
      .onPost('/moderation/actions')
      .reply(409, createErrorBody('version_conflict'));

    await applyAction('Restore');

    expect(screen.getByText('Cheap pills')).toBeOnTheScreen();
    expect(
      screen.getByText('This changed while you were looking. Check it again.')
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await openQueue(createQueueItem());

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Hide' })).toBeDisabled();
  });

  it('replaces the queue with an error state after a 403', async () => {
    await openQueue(createQueueItem());
    api.onPost('/moderation/actions').reply(403, createErrorBody('forbidden'));
    api.onGet('/moderation/queue').reply(403, createErrorBody('forbidden'));

    await applyAction('Hide');

    expect(screen.getByText('You can’t moderate right now')).toBeOnTheScreen();
    expect(screen.queryByText('Earn money from home')).toBeNull();
  });
});
