import { screen } from '@testing-library/react-native';
import {
  createErrorBody,
  createPost,
  createUser,
  getTimestamp,
} from '../../__tests__/support/factories';
import { openPostDetail } from '../../__tests__/support/feed';
import {
  applyAction,
  createQueueItem,
  mockAccount,
  moderator,
  openQueue,
} from '../../__tests__/support/moderation';
import { confirmSheet } from '../../__tests__/support/profile';
import {
  api,
  listRequests,
  pressControl,
} from '../../__tests__/support/testApp';

async function openReview(account) {
  await openQueue(createQueueItem({ author: account }));
  await pressControl('Review author');
}

async function openPostMenu(user, post) {
  await openPostDetail(post, { user });
  await pressControl('Report or block');
}

describe('Account review', () => {
  it.each([
    ['the age', {}, 'Joined 2 hours ago'],
    [
      'the content',
      { items: [createQueueItem({ title: 'Gift cards' })] },
      'Gift cards',
    ],
    [
      'dismissed reports',
      { reports_made: { total_count: 5, dismissed_count: 4 } },
      '4 dismissed',
    ],
    [
      'reports on deleted content',
      { reports_received: { total_count: 3, deleted_content_count: 2 } },
      '2 on deleted content',
    ],
    [
      'a frequent confirmer',
      { frequent_confirmers: [{ ...createUser(), confirmed_post_count: 3 }] },
      '3 posts',
    ],
    [
      'a past action',
      {
        actions: [
          {
            id: '1',
            action: 'hide',
            target_type: 'post',
            moderator: null,
            created_at: getTimestamp(),
          },
        ],
      },
      'Post hidden',
    ],
  ])('shows %s', async (_name, fields, expectedText) => {
    await openReview(mockAccount(fields));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens for a reporter on a queue card', async () => {
    await openQueue(createQueueItem({ reporters: [mockAccount()] }));

    await pressControl(/@ez_cash/);

    expect(screen.getByText('New account')).toBeOnTheScreen();
  });

  it.each([
    ['Ban account', {}, 'ban'],
    ['Reinstate', { is_banned: true }, 'reinstate'],
    ['Reinstate', { suspended_until: '2026-07-01T00:00:00Z' }, 'reinstate'],
  ])('%s on an account with %j sends %s', async (label, fields, action) => {
    const account = mockAccount(fields);
    await openReview(account);

    await applyAction(label);

    expect(listRequests('post', '/moderation/actions')).toMatchObject([
      {
        body: {
          target_type: 'account',
          target_id: account.id,
          action,
          expected_version: 9,
        },
      },
    ]);
  });

  it('shows that the account was deleted after a 404', async () => {
    const account = mockAccount();
    api
      .onGet(`/moderation/accounts/${account.id}`)
      .reply(404, createErrorBody('not_found'));

    await openReview(account);

    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();
  });
});

describe('the menu of a post', () => {
  it('opens the review of the author for a moderator', async () => {
    await openPostMenu(moderator, createPost({ author: mockAccount() }));

    await pressControl('Review @ez_cash');

    expect(screen.getByText('New account')).toBeOnTheScreen();
  });

  it('sends hide for a moderator', async () => {
    const post = createPost();
    api.onPost('/moderation/actions').reply(204);
    await openPostMenu(moderator, post);

    await pressControl('Hide post');
    await confirmSheet('Hide this post?', 'Hide');

    expect(listRequests('post', '/moderation/actions')).toMatchObject([
      { body: { target_id: post.id, action: 'hide' } },
    ]);
  });

  it('states in the Block dialog that blocking unfollows', async () => {
    await openPostMenu(createUser(), createPost());

    await pressControl('Block @north_ave');

    expect(screen.getByText(/This also unfollows them/)).toBeOnTheScreen();
  });

  it('shows "Thanks for your report." after a report', async () => {
    api.onPost('/reports').reply(204);
    await openPostMenu(createUser(), createPost());

    await pressControl('Report post');
    await pressControl('Spam');

    expect(screen.getByText('Thanks for your report.')).toBeOnTheScreen();
  });

  it('has no moderator options for a member', async () => {
    await openPostMenu(createUser(), createPost());

    expect(screen.queryByText(/^(Hide post|Review @)/)).toBeNull();
  });
});
