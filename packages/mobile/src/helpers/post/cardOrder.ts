// The reducer that keeps each card's index stable between sorts.

import { compareFeedSortKeys, type FeedSortKey } from '@hereabouts/shared';
import type { FeedCard } from '../../services/stores/postLists';

export interface CardList {
  /** A changed value triggers a `sort` action. */
  sortId: string;
  /** The stored posts that match the search, in feed order. */
  cards: FeedCard[];
  /** The sort key at which the loaded pages end. Null if no page follows. */
  endKey: FeedSortKey | null;
}

export interface CardOrder extends Omit<CardList, 'cards'> {
  postIds: string[];
}

interface CardOrderAction {
  /** `sort` applies the feed order. `append` adds the cards after the previous end. */
  type: 'sort' | 'append';
  list: CardList;
}

export const EMPTY_CARD_ORDER: CardOrder = {
  sortId: '',
  endKey: null,
  postIds: [],
};

function isAfterEnd(card: FeedCard, endKey: FeedSortKey | null): boolean {
  return endKey !== null && compareFeedSortKeys(card, endKey) > 0;
}

export function listLoadedCards({ cards, endKey }: CardList): FeedCard[] {
  return cards.filter(card => !isAfterEnd(card, endKey));
}

export function reduceCardOrder(
  order: CardOrder,
  { type, list }: CardOrderAction
): CardOrder {
  const { sortId, endKey } = list;
  const cards = listLoadedCards(list);
  switch (type) {
    case 'sort':
      return { sortId, endKey, postIds: cards.map(card => card.id) };
    case 'append': {
      const appendedIds = cards
        .filter(card => isAfterEnd(card, order.endKey))
        .map(card => card.id);
      const postIds = [...new Set([...order.postIds, ...appendedIds])];
      return { sortId, endKey, postIds };
    }
  }
}

/** Splits `list` into the ids to render and the cards pending until the next `sort`. */
export function applyCardOrder(order: CardOrder, list: CardList) {
  const matchingIds = new Set(list.cards.map(card => card.id));
  const orderedIds = new Set(order.postIds);
  return {
    postIds: order.postIds.filter(postId => matchingIds.has(postId)),
    pendingCards: listLoadedCards(list).filter(
      card => !orderedIds.has(card.id)
    ),
  };
}

/** Returns the action that `list` triggers automatically, or null. */
export function findRequiredAction(
  order: CardOrder,
  list: CardList
): CardOrderAction | null {
  const { postIds, pendingCards } = applyCardOrder(order, list);
  if (
    order.sortId !== list.sortId ||
    pendingCards.some(card => card.isOwnPost || postIds.length === 0)
  )
    return { type: 'sort', list };
  return order.endKey === list.endKey ? null : { type: 'append', list };
}
