// Keeps cards where they are while refetches reorder the data. Posts that the
// user has not been shown yet wait until `resetKey` changes.

import type { Post } from '@hereabouts/shared';
import { useState } from 'react';

interface ShownOrder {
  resetKey: string;
  pageCount: number;
  hasNextPage: boolean;
  postIds: Set<string>;
}

function listPostIds(pages: Post[][]): string[] {
  return pages.flat().map(post => post.id);
}

/**
 * The posts that continue the shown list: a further page, and posts that moved
 * up from an unloaded page because earlier ones ended.
 */
function listContinuationIds(pages: Post[][], order: ShownOrder): string[] {
  if (pages.length > order.pageCount)
    return listPostIds(pages.slice(order.pageCount));
  if (!order.hasNextPage) return [];
  const postIds = listPostIds(pages);
  const lastShownIndex = postIds
    .map(postId => order.postIds.has(postId))
    .lastIndexOf(true);
  return postIds.slice(lastShownIndex + 1);
}

export function useStableOrder(
  pages: Post[][],
  resetKey: string,
  hasNextPage = false
) {
  const currentOrder = {
    resetKey,
    pageCount: pages.length,
    hasNextPage,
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
  const continuationIds = listContinuationIds(pages, order);

  if (
    order.resetKey !== resetKey ||
    pages.length < order.pageCount ||
    (shownPosts.length === 0 && waitingPosts.length > 0)
  ) {
    setOrder(currentOrder);
  } else if (pages.length > order.pageCount || continuationIds.length > 0) {
    setOrder({
      ...currentOrder,
      postIds: new Set([...order.postIds, ...continuationIds]),
    });
  }

  return {
    shownPosts,
    waitingPosts,
    showWaitingPosts: () => setOrder(currentOrder),
  };
}
