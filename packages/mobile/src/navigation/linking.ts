// Maps the link of a shared post to its screen.

import { getPostPath } from '@hereabouts/shared';
import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import type { StackRoutes } from './types';

export function createLinkingOptions(
  prefixes: string[]
): LinkingOptions<StackRoutes> {
  return {
    enabled: prefixes.length > 0,
    prefixes,
    // The default drops the URL if it takes over 150 ms, as on a slow cold start.
    getInitialURL: () => Linking.getInitialURL(),
    config: {
      initialRouteName: 'Tabs',
      // Any app can send a link, and `postId` becomes part of a request path.
      screens: { PostDetail: getPostPath(':postId([0-9a-f-]{36})') },
    },
  };
}
