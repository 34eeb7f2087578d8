import { HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFeed,
  createPost,
  createStateEvent,
  getTimestamp,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  countFeedRequests,
  firstPost,
  listTitles,
  newPost,
  publishEvent,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  pressControl,
  pressPostCard,
  renderApp,
  restartApp,
} from '../../__tests__/support/testApp';
import * as describePost from '../../helpers/post/describePost';

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
  api.resetHistory();
});

describe('live events', () => {
  it('changes a card’s badge without changing its index', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(secondPost, { state: 'verified' })
    );

    expect(screen.getByText('Verified')).toBeOnTheScreen();
    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('ignores an event that is older than the card', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(firstPost, { confirm_count: 2, revision: 2 })
    );

    await publishEvent(
      'post:state',
      createStateEvent(firstPost, { confirm_count: 1, revision: 1 })
    );

    expect(
      screen.getByRole('button', { name: /^Confirm, 2,/ })
    ).toBeOnTheScreen();
  });

  it('shows an edit', async () => {
    await publishEvent('post:updated', {
      ...firstPost,
      title: 'Edited post',
      revision: 1,
    });

    expect(listTitles()).toEqual(['Edited post', 'Second post']);
  });

  it('removes a post that an edit has moved to another tab', async () => {
    await publishEvent('post:updated', {
      ...firstPost,
      starts_at: getTimestamp(HOUR_MS),
      revision: 1,
    });

    expect(listTitles()).toEqual(['Second post']);
  });

  it('removes a card on post:removed', async () => {
    await publishEvent('post:removed', { post_id: firstPost.id, revision: 1 });

    expect(listTitles()).toEqual(['Second post']);
  });

  it('does not insert a new post before "1 new post" is pressed', async () => {
    await publishEvent('post:created', newPost);

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('inserts a new post when "1 new post" is pressed', async () => {
    await publishEvent('post:created', newPost);

    await pressControl('1 new post');

    expect(listTitles()).toContain('New post');
  });

  it('sends no request for new posts and votes', async () => {
    await publishEvent('post:created', newPost);
    await publishEvent(
      'post:state',
      createStateEvent(newPost, { confirm_count: 1 })
    );
    await pressControl('1 new post');

    expect(api.history.get).toEqual([]);
  });

  it('ignores a new post outside the radius', async () => {
    await publishEvent(
      'post:created',
      createPost({ position: offsetNorth(CITY_CENTER, 3_100) })
    );

    expect(screen.queryByText('1 new post')).toBeNull();
  });

  it("counts a new post when the device clock is 1 minute behind the server's", async () => {
    const serverTime = getTimestamp(MINUTE_MS);

    await publishEvent('post:created', {
      ...newPost,
      created_at: serverTime,
      starts_at: serverTime,
    });

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('counts a post as new on post:started', async () => {
    await publishEvent('post:started', newPost);

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('ignores a late layout event of the last row after a removal', async () => {
    const [lastRow] = screen
      .getByTestId('feed-list')
      .findAll(({ type, props }) => type === 'View' && props.index === 1);
    const { onLayout } = lastRow.props;

    await publishEvent('post:removed', { post_id: firstPost.id, revision: 1 });

    expect(() =>
      onLayout({ nativeEvent: { layout: { width: 400, height: 100 } } })
    ).not.toThrow();
  });

  it('renders one card for one post:state event', async () => {
    const summarizePost = jest.spyOn(describePost, 'summarizePost');

    await publishEvent(
      'post:state',
      createStateEvent(secondPost, { state: 'verified' })
    );

    expect(summarizePost.mock.calls.map(([post]) => post.title)).toEqual([
      'Second post',
    ]);
  });
});

describe('a card that turned Disputed', () => {
  beforeEach(() =>
    publishEvent(
      'post:state',
      createStateEvent(firstPost, { state: 'disputed' })
    )
  );

  it('moves down after the user leaves the tab and returns', async () => {
    await pressControl(/^Pulse/);
    await pressControl(/^Feed/);

    expect(listTitles()).toEqual(['Second post', 'First post']);
  });

  it('keeps its index after the user opens a post and goes back', async () => {
    await pressPostCard('Second post');
    await pressControl('Back');

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });
});

describe('the clock', () => {
  it('counts a scheduled post as new at starts_at', async () => {
    await publishEvent('post:created', {
      ...newPost,
      starts_at: getTimestamp(MINUTE_MS),
    });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('1 new post')).toBeOnTheScreen();
  });

  it('replaces the posts of Tomorrow at midnight', async () => {
    const createScheduledPost = (title, hourCount) =>
      createPost({
        title,
        starts_at: getTimestamp(hourCount * HOUR_MS),
        ends_at: getTimestamp((hourCount + 1) * HOUR_MS),
      });
    respondWithPosts([createScheduledPost('Tuesday post', 24)]);
    await pressControl('Tomorrow', 'tab');
    respondWithPosts([createScheduledPost('Wednesday post', 48)]);

    jest.setSystemTime(Date.now() + 12 * HOUR_MS);
    await advanceTime(5_000);

    expect(listTitles()).toEqual(['Wednesday post']);
  });
});

describe('“Nearest to you”', () => {
  const farPost = createPost({
    title: 'Far post',
    position: offsetNorth(CITY_CENTER, 900_000),
  });
  const closerPost = createPost({
    title: 'Closer post',
    position: offsetNorth(CITY_CENTER, 3_500),
  });

  beforeEach(async () => {
    api.onGet('/feed').reply(200, createFeed({ nearest_posts: [farPost] }));
    await restartApp();
    api.resetHistory();
  });

  it('inserts a closer post on post:created', async () => {
    await publishEvent('post:created', closerPost);

    expect(listTitles()).toEqual(['Nearest to you', 'Closer post', 'Far post']);
  });

  it('fetches a closer post from outside the joined rooms within a minute', async () => {
    api
      .onGet('/feed')
      .reply(200, createFeed({ nearest_posts: [closerPost, farPost] }));

    await advanceTime(MINUTE_MS);

    expect(listTitles()).toEqual(['Nearest to you', 'Closer post', 'Far post']);
  });

  it('does not refetch while another tab is focused', async () => {
    await pressControl(/^Pulse/);

    await advanceTime(MINUTE_MS);

    expect(countFeedRequests()).toBe(0);
  });
});
