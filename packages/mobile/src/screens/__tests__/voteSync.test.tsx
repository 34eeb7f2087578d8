import { screen } from '@testing-library/react-native';
import {
  createPost,
  createStateEvent,
} from '../../__tests__/support/factories';
import {
  publishEvent,
  respondWithPosts,
} from '../../__tests__/support/liveFeed';
import {
  api,
  deferResponses,
  listRequests,
  pressControl,
  renderApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

const confirmedPost = createPost({
  confirm_count: 2,
  viewer_vote: 'confirm',
  revision: 1,
});
const disputedPost = {
  ...confirmedPost,
  confirm_count: 1,
  dispute_count: 1,
  viewer_vote: 'dispute',
  revision: 2,
};
const postUrl = `/posts/${confirmedPost.id}`;
const voteUrl = `${postUrl}/vote`;

function publishVoteChanged({ id, revision }) {
  return triggerEvent(() =>
    socketServer.publish(null, 'vote:changed', { post_id: id, revision })
  );
}

function publishVoteExists({ id }) {
  return triggerEvent(() =>
    socketServer.publish(null, 'vote:exists', { post_id: id })
  );
}

function getDisputedButton() {
  return screen.getByRole('button', { name: /^Disputed, 1,/ });
}

beforeEach(async () => {
  respondWithPosts([confirmedPost]);
  api.onGet(postUrl).reply(200, disputedPost);
  await renderApp();
});

describe('a stored vote that differs from the card', () => {
  it('is shown after a network error on the vote request', async () => {
    api.onPut(voteUrl).networkError();

    await pressControl(/^Dispute, 0,/);

    expect(getDisputedButton()).toBeSelected();
  });

  it('is shown after vote:changed for a vote from a second device', async () => {
    await publishVoteChanged(disputedPost);

    expect(getDisputedButton()).toBeSelected();
  });

  it('is shown after vote:changed for a vote that was stored after its request failed', async () => {
    api.onPut(voteUrl).networkError();
    api.onGet(postUrl).reply(200, confirmedPost);
    await pressControl(/^Dispute, 0,/);
    api.onGet(postUrl).reply(200, disputedPost);

    await publishVoteChanged(disputedPost);

    expect(getDisputedButton()).toBeSelected();
  });

  it('clears the card’s vote if the fetch after vote:changed fails', async () => {
    api.onGet(postUrl).networkError();

    await publishVoteChanged(disputedPost);

    expect(screen.queryByRole('button', { name: /^Confirmed/ })).toBeNull();
  });

  it('is replaced by a tap on the chosen button', async () => {
    api.onPut(voteUrl).reply(200, confirmedPost);

    await pressControl(/^Confirmed, 2,/);

    expect(listRequests('put', voteUrl)).toMatchObject([
      { body: { kind: 'confirm' } },
    ]);
  });
});

it('shows the vote on a card that an event inserted after vote:exists', async () => {
  const post = createPost({ confirm_count: 1, revision: 1 });
  api
    .onGet(`/posts/${post.id}`)
    .reply(200, { ...post, viewer_vote: 'confirm' });
  await publishEvent('post:started', post);
  await pressControl('1 new post');

  await publishVoteExists(post);

  expect(screen.getByRole('button', { name: /^Confirmed, 1,/ })).toBeSelected();
});

describe('the post is not fetched', () => {
  it('on vote:exists if the card has the vote', async () => {
    await publishVoteExists(confirmedPost);

    expect(listRequests('get', postUrl)).toEqual([]);
  });

  it('when another user changes their vote', async () => {
    await publishEvent(
      'post:state',
      createStateEvent(disputedPost, { revision: 2 })
    );

    expect(listRequests('get', postUrl)).toEqual([]);
  });

  it('when vote:changed arrives before the response to the same vote', async () => {
    const respond = deferResponses(api.onPut(voteUrl));
    await pressControl(/^Dispute, 0,/);

    await publishVoteChanged(disputedPost);
    await respond(200, disputedPost);

    expect(listRequests('get', postUrl)).toEqual([]);
  });
});
