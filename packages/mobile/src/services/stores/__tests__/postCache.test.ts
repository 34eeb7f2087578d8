import { QueryClient } from '@tanstack/react-query';
import { createFeed, createPost } from '../../../__tests__/support/factories';
import { createMapResponse } from '../../../__tests__/support/mapFactories';
import { preferNewerPosts, storePost } from '../postCache';
import { QUERY_KEYS } from '../../api/queryKeys';

jest.useFakeTimers();

it('keeps the state of a pin when a vote’s response is older than its card', () => {
  const post = createPost({ state: 'verified', revision: 2 });
  const queryClient = new QueryClient();
  preferNewerPosts(queryClient);
  queryClient.setQueryData([QUERY_KEYS.feed], {
    pages: [createFeed({ posts: [post] })],
  });
  queryClient.setQueryData([QUERY_KEYS.map], createMapResponse([post]));

  storePost(queryClient, { ...post, state: 'unverified', revision: 1 });

  expect(queryClient.getQueryData([QUERY_KEYS.map]).pins[0].state).toBe(
    'verified'
  );
});
