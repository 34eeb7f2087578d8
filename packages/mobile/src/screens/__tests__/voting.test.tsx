import { screen, within } from '@testing-library/react-native';
import {
  CHICAGO,
  CITY_CENTER,
  createErrorBody,
  createFeed,
  createFix,
  createPost,
  createUser,
  offsetNorth,
} from '../../__tests__/support/factories';
import { respondWithPosts } from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  api,
  deferResponses,
  device,
  listRequests,
  moveDevice,
  pressControl,
  pressPostCard,
  renderApp,
  restartApp,
  setOnline,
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
  it('changes the badge to Verified on the third confirmation', async () => {
    await renderApp();

    await pressControl(/^Confirm, 2,/);

    expect(getCard().getByText('Verified')).toBeOnTheScreen();
  });

  it('sends three quick votes in the order of the taps', async () => {
    const respond = deferResponses(api.onPut(voteUrl));
    respondWithPosts([post]);
    await renderApp();
    await pressControl(/^Confirm, 2,/);
    await pressControl(/^Dispute, 0,/);
    await pressControl(/^Confirm, 2,/);

    await respond(200, verifiedPost);
    await respond(200, { ...post, viewer_vote: 'dispute', revision: 2 });

    expect(listRequests('put', voteUrl).map(({ body }) => body.kind)).toEqual([
      'confirm',
      'dispute',
      'confirm',
    ]);
  });

  it('keeps the vote on a saved card while the feed has no response', async () => {
    await renderApp();
    api.onGet('/feed').reply(withholdResponse);
    await restartApp();

    await pressControl(/^Confirm, 2,/);

    expect(getCard().getByText('Confirmed')).toBeOnTheScreen();
  });

  it('renders no other card', async () => {
    await renderApp();
    const summarizePost = jest.spyOn(describePost, 'summarizePost');

    await pressControl(/^Confirm, 2,/);

    expect(
      new Set(summarizePost.mock.calls.map(([{ title }]) => title))
    ).toEqual(new Set(['Tacos on Damen']));
  });

  it('sends the device position, not the manual area', async () => {
    await renderApp({ preferences: { manualPlace: CHICAGO, radiusKm: 10 } });

    await pressControl(/^Confirm, 2,/);

    expect(listRequests('put', voteUrl)).toMatchObject([
      { body: { kind: 'confirm', ...CITY_CENTER } },
    ]);
  });
});

describe('a vote that waits for a position fix', () => {
  beforeEach(async () => {
    device.location.requestPosition.mockImplementation(withholdResponse);
    await renderApp();
    await pressControl(/^Confirm, 2,/);
  });

  it('marks the pressed button as busy', () => {
    expect(screen.getByRole('button', { name: /^Confirm, 2,/ })).toBeBusy();
  });

  it('does not change the Unverified badge', () => {
    expect(getCard().getByText('Unverified')).toBeOnTheScreen();
  });

  it('does not show "Your vote is counted" on a second tap', async () => {
    await pressControl(/^Confirm, 2,/);

    expect(screen.queryByText(/Your vote is counted/)).toBeNull();
  });

  it('does not change the state in the shared text', async () => {
    await pressPostCard('Tacos on Damen');

    await pressControl('Share');

    expect(device.shareText.mock.lastCall[0]).toContain('Unverified');
  });
});

it('ends two pending votes after one 10 s position timeout', async () => {
  device.location.requestPosition.mockImplementation(
    () =>
      new Promise((_resolve, reject) =>
        setTimeout(reject, 10_000, new LocationError('timeout'))
      )
  );
  await renderApp();
  await pressControl(/^Confirm, 2,/);
  await pressControl(/^Confirm, 0,/);

  await advanceTime(10_000);

  expect(screen.queryAllByRole('button', { busy: true })).toHaveLength(0);
});

describe('a vote rejected with vote_distance_exceeded', () => {
  beforeEach(() =>
    api.onPut(voteUrl).reply(403, createErrorBody('vote_distance_exceeded'))
  );

  it('ends the busy state and keeps the count', async () => {
    const respond = deferResponses(api.onPut(voteUrl));
    await renderApp();
    await pressControl(/^Confirm, 2,/);
    const button = screen.getByRole('button', { busy: true });

    await respond(403, createErrorBody('vote_distance_exceeded'));

    expect(button).not.toBeBusy();
    expect(button).toHaveAccessibleName('Confirm, 2, Tacos on Damen');
  });

  it.each([
    [5_500, false, 'You’re 5.5 km away. Get within 2.0 km.'],
    [2_020, false, 'You’re just over 2.0 km away. Get within 2.0 km.'],
    [
      1_700,
      true,
      'You’re about 2.0 km from the middle of this area. Get within 1.4 km.',
    ],
  ])(
    'from %i m with is_sensitive %s shows “%s”',
    async (distanceM, isSensitive, expectedText) => {
      respondWithPosts([{ ...post, is_sensitive: isSensitive }]);
      await renderApp({ preferences: { radiusKm: 10 } });
      await moveDevice(offsetNorth(CITY_CENTER, distanceM));

      await pressControl(/^Confirm, 2,/);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    }
  );

  it('updates the card’s distance after a walk of 200 m', async () => {
    await moveDevice(offsetNorth(CITY_CENTER, 1_900));
    await renderApp();
    await moveDevice(offsetNorth(CITY_CENTER, 2_100));

    await pressControl(/^Confirm, 2,/);

    expect(getCard().getByText('2.1 km')).toBeOnTheScreen();
  });

  it('shows "Too far to verify"', async () => {
    await renderApp();

    await pressControl(/^Confirm, 2,/);

    expect(screen.getByText('Too far to verify')).toBeOnTheScreen();
  });
});

describe('when voting is not possible', () => {
  it('shows "Turn on location" when the permission is blocked', async () => {
    device.location.requestPosition.mockRejectedValue(
      new LocationError('blocked')
    );
    await renderApp();

    await pressControl(/^Confirm, 2,/);

    expect(screen.getByText('Turn on location')).toBeOnTheScreen();
  });

  it('shows "Turn on precise location" for an accuracy of 1,001 m', async () => {
    device.location.requestPosition.mockResolvedValue(
      createFix(CITY_CENTER, 1_001)
    );
    await renderApp();

    await pressControl(/^Confirm, 2,/);

    expect(screen.getByText('Turn on precise location')).toBeOnTheScreen();
  });

  it('still shows "Near you" after requestPosition times out', async () => {
    device.location.requestPosition.mockRejectedValue(
      new LocationError('timeout')
    );
    await renderApp();

    await pressControl(/^Confirm, 2,/);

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

    expect(screen.getByRole('button', { name: /^Confirm, 2,/ })).toBeDisabled();
  });
});
