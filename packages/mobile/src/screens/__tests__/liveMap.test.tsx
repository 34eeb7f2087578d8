import { HOUR_MS } from '@hereabouts/shared';
import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createErrorBody,
  createPost,
  createStateEvent,
  offsetNorth,
} from '../../__tests__/support/factories';
import { publishEvent } from '../../__tests__/support/liveFeed';
import { createMapResponse } from '../../__tests__/support/mapFactories';
import {
  advanceTime,
  api,
  deferResponses,
  listRequests,
  pressControl,
  withholdResponse,
} from '../../__tests__/support/testApp';
import {
  openMap,
  pressMarker,
  servePosts,
} from '../../__tests__/support/testMap';

const PIN_LABEL = 'Food truck, Unverified';
const post = createPost({ confirm_count: 2, trust_score: 2 });
const deal = createPost({
  category: 'deal',
  position: offsetNorth(CITY_CENTER, 2_000),
});
const verifiedEvent = createStateEvent(post, { state: 'verified' });

beforeEach(() => servePosts([post, deal]));

describe('live changes', () => {
  it('update the trust state of a pin', async () => {
    await openMap();

    await publishEvent('post:state', verifiedEvent);

    expect(screen.getByLabelText('Food truck, Verified')).toBeOnTheScreen();
  });

  it('are not reverted by an event with a lower revision', async () => {
    await openMap();
    await publishEvent('post:state', { ...verifiedEvent, revision: 2 });

    await publishEvent('post:state', createStateEvent(post, { revision: 1 }));

    expect(screen.getByLabelText('Food truck, Verified')).toBeOnTheScreen();
  });

  it.each(['post:created', 'post:started'])(
    'add a pin on %s',
    async eventName => {
      servePosts([deal]);
      await openMap();

      await publishEvent(eventName, post);

      expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
    }
  );

  it('send no request for a new post', async () => {
    await openMap();
    api.resetHistory();

    await publishEvent('post:created', createPost());

    expect(api.history.get).toEqual([]);
  });

  it('remove a pin within 5 s of ends_at', async () => {
    await openMap();

    jest.setSystemTime(Date.now() + 2 * HOUR_MS);
    await advanceTime(5_000);

    expect(screen.queryByLabelText(PIN_LABEL)).toBeNull();
  });

  it('replace the card of a removed post with the summary', async () => {
    await openMap();
    await pressMarker(PIN_LABEL);

    await publishEvent('post:removed', { post_id: post.id, revision: 1 });

    expect(screen.getByText('1 post within 3 km')).toBeOnTheScreen();
  });

  it('are not reverted by an older response that arrives later', async () => {
    const sendResponse = deferResponses(api.onGet('/map'));
    await openMap();
    await publishEvent('post:state', verifiedEvent);

    await sendResponse(200, createMapResponse([post]));

    expect(screen.getByLabelText('Food truck, Verified')).toBeOnTheScreen();
  });
});

describe('a vote from the sheet', () => {
  const voteUrl = `/posts/${post.id}/vote`;

  it('does not change the pin while the request is pending', async () => {
    api.onPut(voteUrl).reply(withholdResponse);
    await openMap();
    await pressMarker(PIN_LABEL);

    await pressControl(/^Confirm, 2,/);

    expect(listRequests('put', voteUrl)).toHaveLength(1);
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('keeps the pin Verified after a late event with a lower revision', async () => {
    api.onPut(voteUrl).reply(200, { ...post, state: 'verified', revision: 3 });
    await openMap();
    await pressMarker(PIN_LABEL);
    await pressControl(/^Confirm, 2,/);

    await publishEvent('post:state', createStateEvent(post, { revision: 2 }));

    expect(screen.getByLabelText('Food truck, Verified')).toBeOnTheScreen();
  });

  it('does not change the pin after a 403', async () => {
    api.onPut(voteUrl).reply(403, createErrorBody('vote_distance_exceeded'));
    await openMap();
    await pressMarker(PIN_LABEL);

    await pressControl(/^Confirm, 2,/);

    expect(listRequests('put', voteUrl)).toHaveLength(1);
    expect(screen.getByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });
});
