// Keeps cards where they are while refetches reorder the data. Posts that the
// user has not been shown yet wait until `resetKey` changes.

import type { Post } from '@hereabouts/shared';
import { useState } from 'react';

interface ShownOrder {
  resetKey: string;
  pageCount: number;
  postIds: Set<string>;
}

function listPostIds(pages: Post[][]): string[] {
  return pages.flat().map(post => post.id);
}

export function useStableOrder(pages: Post[][], resetKey: string) {
  const currentOrder = {
    resetKey,
    pageCount: pages.length,
    postIds: new Set(listPostIds(pages)),
  };
  const [order, setOrder] = useState<ShownOrder>(currentOrder);

  const postsById = new Map(pages.flat().map(post => [post.id, post]));
  const shownPosts = [...order.postIds].flatMap(
    postId => postsById.get(postId) ?? []
  );
  const waitingPosts = [...postsById.values()].filter(
    post => !order.postIds.has(post.id)
  );

  if (
    order.resetKey !== resetKey ||
    pages.length < order.pageCount ||
    (shownPosts.length === 0 && waitingPosts.length > 0)
  ) {
    setOrder(currentOrder);
  } else if (pages.length > order.pageCount) {
    setOrder({
      ...currentOrder,
      postIds: new Set([
        ...order.postIds,
        ...listPostIds(pages.slice(order.pageCount)),
      ]),
    });
  }

  return {
    shownPosts,
    waitingPosts,
    showWaitingPosts: () => setOrder(currentOrder),
  };
}
