import { screen } from '@testing-library/react-native';
import {
  createErrorBody,
  createPhoto,
  createUser,
} from '../../__tests__/support/factories';
import {
  confirmSheet,
  createQueueItem,
  openProfile,
} from '../../__tests__/support/profile';
import {
  api,
  listRequests,
  pressControl,
  setOnline,
} from '../../__tests__/support/testApp';

const moderator = createUser({ role: 'moderator' });

function mockQueue(items, status = 'open') {
  api
    .onGet('/moderation/queue')
    .reply(({ params }) => [
      200,
      { items: params.status === status ? items : [], next_cursor: null },
    ]);
}

async function openQueue(item, status) {
  mockQueue([item], status);
  api.onPost('/moderation/actions').reply(204);
  await openProfile({ user: moderator });
  await pressControl(/^Moderation queue/);
}

async function applyAction(label) {
  await pressControl(label);
  await confirmSheet(/\?$/, label);
}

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
    ['is the moderator’s own', { author: moderator }, ['Dismiss', 'Hide']],
  ])(
    'offers the applicable actions when it %s',
    async (_description, fields, expectedLabels) => {
      await openQueue(createQueueItem(fields));

      expect(listActionLabels()).toEqual(expectedLabels);
    }
  );

  it('can be restored under Hidden after a moderator hid it', async () => {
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
      { body: { target_type: 'post', target_id: item.target_id, action } },
    ]);
  });

  it('is not sent when its confirmation is cancelled', async () => {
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

  it('is disabled offline', async () => {
    await openQueue(createQueueItem());

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Hide' })).toBeDisabled();
  });

  it('closes the queue when the role has been withdrawn', async () => {
    await openQueue(createQueueItem());
    api.onPost('/moderation/actions').reply(403, createErrorBody('forbidden'));
    api.onGet('/moderation/queue').reply(403, createErrorBody('forbidden'));

    await applyAction('Hide');

    expect(screen.getByText('You can’t moderate right now')).toBeOnTheScreen();
    expect(screen.queryByText('Earn money from home')).toBeNull();
  });
});
