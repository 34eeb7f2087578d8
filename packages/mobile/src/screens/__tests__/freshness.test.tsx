import { MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  createFeed,
  createPost,
  getTimestamp,
} from '../../__tests__/support/factories';
import { api, pressControl, renderApp } from '../../__tests__/support/testApp';
import { openPost } from '../../__tests__/support/updates';

const getMinutesAgo = minuteCount =>
  minuteCount === null ? null : getTimestamp(-minuteCount * MINUTE_MS);

async function renderCard(fields) {
  const post = createPost(fields);
  api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
  await renderApp();
  return post;
}

describe('a card', () => {
  it.each([
    [null, null, 'Posted 30 min ago'],
    [4, null, 'Confirmed 4 min ago'],
    [4, 9, 'Confirmed 4 min ago'],
    [9, 2, 'Disputed 2 min ago'],
  ])(
    'confirmed %s and disputed %s minutes ago shows "%s"',
    async (confirmedMinutes, disputedMinutes, expectedText) => {
      await renderCard({
        created_at: getMinutesAgo(30),
        last_confirmed_at: getMinutesAgo(confirmedMinutes),
        last_disputed_at: getMinutesAgo(disputedMinutes),
      });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it.each([
    [1, 0],
    [2, 1],
  ])(
    'with %i recent disputes shows %i warnings',
    async (recent_dispute_count, warningCount) => {
      await renderCard({ state: 'verified', recent_dispute_count });

      expect(screen.queryAllByText(/recent disputes/)).toHaveLength(
        warningCount
      );
    }
  );

  it('shows the update count', async () => {
    await renderCard({ update_count: 3 });

    expect(screen.getByText('3 updates')).toBeOnTheScreen();
  });
});

it('shows the warning for 3 recent disputes in the detail', async () => {
  await openPost({ recent_dispute_count: 3 });

  expect(
    screen.getByText('3 recent disputes. This may be out of date.')
  ).toBeOnTheScreen();
});

describe('"Still there"', () => {
  const renderConfirmedCard = minuteCount =>
    renderCard({
      confirm_count: 1,
      viewer_vote: 'confirm',
      viewer_voted_at: getMinutesAgo(minuteCount),
    });

  it('is not offered 9 minutes after the viewer’s confirmation', async () => {
    await renderConfirmedCard(9);

    expect(
      screen.getByRole('button', { name: /^Confirmed, 1,/ })
    ).toBeOnTheScreen();
  });

  it('renews a confirmation after 10 minutes', async () => {
    const post = await renderConfirmedCard(10);
    api.onPut(`/posts/${post.id}/vote`).reply(200, {
      ...post,
      revision: 1,
      last_confirmed_at: getTimestamp(),
      viewer_voted_at: getTimestamp(),
    });

    await pressControl(/^Still there, 1,/);

    expect(screen.getByText('Confirmed just now')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Confirmed, 1,/ })
    ).toBeOnTheScreen();
  });
});
