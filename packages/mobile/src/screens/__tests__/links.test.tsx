import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPost } from '../../__tests__/support/factories';
import {
  advanceTime,
  api,
  pressControl,
  renderApp,
  triggerEvent,
} from '../../__tests__/support/testApp';

const post = createPost({ title: 'Beagle in a green harness' });
const WEB_URL = `https://api.example.org/p/${post.id}`;
const FIRST_LAUNCH = {
  user: null,
  preferences: { hasPassedLocationGate: false, hasRequestedLocation: false },
};

beforeEach(() => {
  api.onGet(`/posts/${post.id}`).reply(200, post);
});

function launchWithUrl(url, options = {}) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp(options);
}

describe('a cold start from a link', () => {
  it.each(['https://api.example.org/p/', 'hereabouts://p/'])(
    'opens the post of %sID',
    async prefix => {
      await launchWithUrl(prefix + post.id);

      expect(screen.getByText(post.title)).toBeOnTheScreen();
    }
  );

  it('opens the post when getInitialURL takes 1 s', async () => {
    await launchWithUrl(
      new Promise(resolve => setTimeout(resolve, 1_000, WEB_URL))
    );

    await advanceTime(1_000);

    expect(screen.getByText(post.title)).toBeOnTheScreen();
  });

  it('opens the post before the location gate, which Back leads to', async () => {
    await launchWithUrl(WEB_URL, FIRST_LAUNCH);
    expect(screen.getByText(post.title)).toBeOnTheScreen();

    await pressControl('Back');

    expect(screen.getByText('Use my location')).toBeOnTheScreen();
  });

  it('opens the feed when the id is not a UUID', async () => {
    await launchWithUrl('hereabouts://p/..%2Fme');

    expect(screen.getByRole('tab', { name: 'Now' })).toBeOnTheScreen();
  });
});

it('opens the post of a link while the app is running', async () => {
  await renderApp();

  await triggerEvent(() =>
    Linking.addEventListener.mock.lastCall[1]({ url: WEB_URL })
  );

  expect(screen.getByText(post.title)).toBeOnTheScreen();
});
