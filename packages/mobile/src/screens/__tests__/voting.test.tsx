import { screen, within } from '@testing-library/react-native';
import {
  AREA_ROOM_ID,
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createFix,
  createPost,
  createStateEvent,
  createUser,
} from '../../__tests__/support/factories';
import {
  api,
  deferResponses,
  device,
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  socketServer,
  triggerEvent,
  withholdResponse,
} from '../../__tests__/support/testApp';
import * as describePost from '../../helpers/post/describePost';
import { LocationError } from '../../services/deviceServices';

const post = createPost({ confirm_count: 2, trust_score: 2 });
const verifiedPost = {
  ...post,
  confirm_count: 3,
  trust_score: 3,
  state: 'verified',
  viewer_vote: 'confirm',
  revision: 1,
};
const voteUrl = `/posts/${post.id}/vote`;

beforeEach(() => {
  api
    .onGet('/feed')
    .reply(
      200,
      createFeed({ posts: [post, createPost({ title: 'Another post' })] })
    );
  api.onPut(voteUrl).reply(200, verifiedPost);
});

function getCard() {
  return within(screen.getByTestId(`post-card-${post.id}`));
}

describe('casting a vote', () => {
  it('shows the vote before the server answers', async () => {
    api.onPut(voteUrl).reply(withholdResponse);
    await renderApp();

    await pressControl('Confirm, 2');

    expect(
      screen.getByRole('button', { name: 'Confirmed, 3' })
    ).toBeOnTheScreen();
  });

  it('turns the badge to Verified on the third confirmation', async () => {
    await renderApp();

    await pressControl('Confirm, 2');

    expect(getCard().getByText('Verified')).toBeOnTheScreen();
  });

  it('does not count a pending vote twice when its own event arrives first', async () => {
    api.onPut(voteUrl).reply(withholdResponse);
    await renderApp();
    await pressControl('Confirm, 2');

    await triggerEvent(() =>
      socketServer.publish(
        AREA_ROOM_ID,
        'post:state',
        createStateEvent(post, { confirm_count: 3 })
      )
    );

    expect(
      screen.getByRole('button', { name: 'Confirmed, 3' })
    ).toBeOnTheScreen();
  });

  it('shows the last of three quick votes throughout', async () => {
    const respond = deferResponses(api.onPut(voteUrl));
    api.onGet('/feed').reply(200, createFeed({ posts: [post] }));
    await renderApp();
    await pressControl('Confirm, 2');
    await pressControl('Dispute, 0');
    await pressControl('Confirm, 2');

    await respond(200, verifiedPost);
    await respond(200, { ...post, viewer_vote: 'dispute', revision: 2 });

    expect(getCard().getByText('Confirmed')).toBeOnTheScreen();
  });

  it('keeps the vote on a saved card while the feed has no response', async () => {
    await renderApp();
    api.onGet('/feed').reply(withholdResponse);
    await restartApp();

    await pressControl('Confirm, 2');

    expect(getCard().getByText('Confirmed')).toBeOnTheScreen();
  });

  it('renders no other card', async () => {
    await renderApp();
    const summarizePost = jest.spyOn(describePost, 'summarizePost');

    await pressControl('Confirm, 2');

    expect(
      new Set(summarizePost.mock.calls.map(([{ title }]) => title))
    ).toEqual(new Set(['Tacos on Damen']));
  });

  it('sends the device position, not the manual area', async () => {
    await renderApp({ preferences: { manualPlace: CHICAGO } });

    await pressControl('Confirm, 2');

    expect(listRequests('put', voteUrl)).toMatchObject([
      { body: { kind: 'confirm', ...CITY_CENTER } },
    ]);
  });
});

describe('a refused vote', () => {
  beforeEach(() =>
    api.onPut(voteUrl).reply(403, createErrorBody('vote_distance_exceeded'))
  );

  it('is rolled back', async () => {
    await renderApp();

    await pressControl('Confirm, 2');

    expect(
      screen.getByRole('button', { name: 'Confirm, 2' })
    ).toBeOnTheScreen();
  });

  it('shows its reason', async () => {
    await renderApp();

    await pressControl('Confirm, 2');

    expect(screen.getByText('Too far to verify')).toBeOnTheScreen();
  });
});

describe('when voting is not possible', () => {
  it('asks to turn on location without the permission', async () => {
    device.location.requestPosition.mockRejectedValue(
      new LocationError('blocked')
    );
    await renderApp();

    await pressControl('Confirm, 2');

    expect(screen.getByText('Turn on location')).toBeOnTheScreen();
  });

  it('asks for precise location when accuracy is worse than 1 km', async () => {
    device.location.requestPosition.mockResolvedValue(
      createFix(CITY_CENTER, 1_001)
    );
    await renderApp();

    await pressControl('Confirm, 2');

    expect(screen.getByText('Turn on precise location')).toBeOnTheScreen();
  });

  it('keeps following the device when reading the position times out', async () => {
    device.location.requestPosition.mockRejectedValue(
      new LocationError('timeout')
    );
    await renderApp();

    await pressControl('Confirm, 2');

    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  it('shows counts in place of buttons on the viewer’s own post', async () => {
    await renderApp({ user: createUser(post.author) });

    expect(
      getCard().getByText('Your post · 2 confirmed · 0 disputed')
    ).toBeOnTheScreen();
  });

  it('disables the buttons offline', async () => {
    await renderApp();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Confirm, 2' })).toBeDisabled();
  });
});
