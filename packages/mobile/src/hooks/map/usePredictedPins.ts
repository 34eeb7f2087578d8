// Pins as they will be once the viewer's pending votes are stored, so that a pin
// changes together with its card.

import { isTrustState, type MapPin, type Post } from '@hereabouts/shared';
import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';

export function usePredictedPins(pins: MapPin[] | undefined): MapPin[] {
  const predictedPosts = useMutationState({
    filters: {
      status: 'pending',
      predicate: mutation => mutation.options.scope?.id === 'vote',
    },
    select: ({ state }) =>
      (state.variables as { predictedPost: Post }).predictedPost,
  });

  return useMemo(() => {
    const states = new Map(predictedPosts.map(post => [post.id, post.state]));
    return (pins ?? []).map(pin => {
      const state = states.get(pin.id);
      return state && isTrustState(state) ? { ...pin, state } : pin;
    });
  }, [pins, predictedPosts]);
}
