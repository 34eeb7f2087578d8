import { calculateTrustState, isTrustState } from '@hereabouts/shared';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import {
  CITY_CENTER,
  createFeed,
  createPost,
  createStateEvent,
  NOW,
} from '../../../__tests__/support/factories';
import { createMapResponse } from '../../../__tests__/support/mapFactories';
import { fetchFeed, fetchMap } from '../../api/feed';
import { findPost } from '../../api/posts';
import {
  applyPostEvent,
  applyRemovalEvent,
  applyStateEvent,
} from '../../realtime/postEvents';
import { createCardSelector, createPinSelector } from '../postLists';
import { getFeedQueryOptions, getMapQueryOptions } from '../postQueries';
import { postStore, resetPostStore, selectPost, storePost } from '../postStore';
import { applyVoteChangedEvent } from '../viewerVotes';

jest.mock('../../api/feed');
jest.mock('../../api/posts');

const POST_IDS = ['a', 'b'];
const SEARCH = { center: CITY_CENTER, radius_km: 3, tab: 'now' };

const operationArbitrary = fc.record({
  name: fc.constantFrom(
    'castVote',
    'castVote',
    'castVote',
    'editPost',
    'toggleHidden',
    'requestFeed',
    'requestMap'
  ),
  postId: fc.constantFrom(...POST_IDS),
  voterId: fc.constantFrom('viewer', 'second', 'third'),
  kind: fc.constantFrom('confirm', 'confirm', 'dispute'),
  isFromOtherDevice: fc.boolean(),
});

/** Each operation mutates the model and returns callbacks that deliver its messages. */
function createServerModel() {
  const rows = Object.fromEntries(
    POST_IDS.map(id => [
      id,
      { post: createPost({ id }), votes: {}, isHidden: false },
    ])
  );

  function readPost(postId, viewerId) {
    const { post, votes, isHidden } = rows[postId];
    const countVotes = kind =>
      Object.values(votes).filter(vote => vote === kind).length;
    const counts = {
      confirm_count: countVotes('confirm'),
      dispute_count: countVotes('dispute'),
    };
    const state = isHidden ? 'hidden' : calculateTrustState(counts);
    return { ...post, ...counts, state, viewer_vote: votes[viewerId] ?? null };
  }

  function listPosts() {
    return POST_IDS.map(id => readPost(id, 'viewer')).filter(post =>
      isTrustState(post.state)
    );
  }

  /** Calls `sendRequest`, and returns a callback that delivers `response`. */
  function deferResponse(fetchList, response, sendRequest) {
    let respond;
    fetchList.mockReturnValueOnce(new Promise(resolve => (respond = resolve)));
    const request = sendRequest(new QueryClient());
    return () => {
      respond(response);
      return request;
    };
  }

  /** The fetch that the event causes returns the post as it is now, its oldest possible state. */
  function deferVoteEvent(postId) {
    const post = readPost(postId, 'viewer');
    return async () => {
      findPost.mockResolvedValue(post);
      await applyVoteChangedEvent({ post_id: postId, revision: post.revision });
    };
  }

  return {
    listPosts,
    castVote({ postId, voterId, kind, isFromOtherDevice }) {
      if (rows[postId].isHidden) return [];
      rows[postId].votes[voterId] = kind;
      const revision = ++rows[postId].post.revision;
      const post = readPost(postId, voterId);
      const deliverEvent = () =>
        applyStateEvent(createStateEvent(post, { revision }));
      if (voterId !== 'viewer') return [deliverEvent];
      return isFromOtherDevice
        ? [deliverEvent, deferVoteEvent(postId)]
        : [deliverEvent, () => storePost(post)];
    },
    editPost({ postId }) {
      if (rows[postId].isHidden) return [];
      rows[postId].post.title = `Title ${++rows[postId].post.revision}`;
      const hadViewerVote = 'viewer' in rows[postId].votes;
      rows[postId].votes = {};
      const post = readPost(postId);
      const deliverEvent = () => applyPostEvent(post);
      return hadViewerVote
        ? [deliverEvent, deferVoteEvent(postId)]
        : [deliverEvent];
    },
    toggleHidden({ postId }) {
      rows[postId].isHidden = !rows[postId].isHidden;
      const revision = ++rows[postId].post.revision;
      const post = readPost(postId);
      return rows[postId].isHidden
        ? [() => applyRemovalEvent({ post_id: postId, revision })]
        : [() => applyPostEvent(post)];
    },
    requestFeed: () => [
      deferResponse(fetchFeed, createFeed({ posts: listPosts() }), client =>
        client.infiniteQuery(getFeedQueryOptions(SEARCH, 'search'))
      ),
    ],
    requestMap: () => [
      deferResponse(fetchMap, createMapResponse(listPosts()), client =>
        client.query(getMapQueryOptions(SEARCH, 'search'))
      ),
    ],
  };
}

const describeCard = post => [
  post.id,
  post.title,
  post.state,
  post.confirm_count,
  post.dispute_count,
  post.viewer_vote,
];
const describePin = pin => `${pin.id} ${pin.state}`;

it('shows the server’s cards and pins after any order of responses, events, votes and removals', async () => {
  jest.useFakeTimers({ now: NOW });

  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 25, size: 'max' }),
      fc.gen(),
      async (operations, generate) => {
        resetPostStore('viewer');
        const server = createServerModel();
        const selectCards = createCardSelector(SEARCH, [], 'viewer');
        const selectPins = createPinSelector(SEARCH, [], null);
        const deliveries = [
          ...server.requestFeed(),
          ...operations.flatMap(operation => server[operation.name](operation)),
        ];

        for (const deliver of generate(fc.shuffledSubarray, deliveries, {
          minLength: deliveries.length,
        })) {
          await deliver();
          // Fills the selectors' caches with each intermediate state.
          selectCards(postStore.getState(), NOW);
          selectPins(postStore.getState(), NOW);
        }

        const state = postStore.getState();
        expect(
          selectCards(state, NOW)
            .map(({ id }) => describeCard(selectPost(state, id)))
            .sort()
        ).toEqual(server.listPosts().map(describeCard));
        expect(selectPins(state, NOW).map(describePin).sort()).toEqual(
          server.listPosts().map(describePin)
        );
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});
