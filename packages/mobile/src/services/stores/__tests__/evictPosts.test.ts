import { QueryClient } from '@tanstack/react-query';
import {
  CITY_CENTER,
  createPost,
  NOW,
  offsetNorth,
} from '../../../__tests__/support/factories';
import { createPin } from '../../../__tests__/support/mapFactories';
import { evictPosts } from '../evictPosts';
import {
  createResponseSource,
  mergePosts,
  postStore,
  resetPostStore,
} from '../postStore';

describe('evictPosts with 5,000 pins at the center', () => {
  const pins = Array.from({ length: 5_000 }, () => createPin());
  const position = offsetNorth(CITY_CENTER, 9_000);

  beforeEach(() => {
    jest.useFakeTimers({ now: NOW });
    resetPostStore(null);
  });

  it('retains an earlier feed card 9 km away', () => {
    const post = createPost({ position });
    mergePosts([post], createResponseSource());
    mergePosts(pins, createResponseSource());

    evictPosts(new QueryClient(), CITY_CENTER);

    expect(postStore.getState().entries.has(post.id)).toBe(true);
  });

  it('retains a pin 9 km away from the latest response', () => {
    const pin = createPin({ position });
    mergePosts(pins, createResponseSource());
    mergePosts([pin], createResponseSource());

    evictPosts(new QueryClient(), CITY_CENTER);

    expect(postStore.getState().entries.has(pin.id)).toBe(true);
  });
});
