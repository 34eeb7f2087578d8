// Pins as they will be once the viewer's pending votes are stored, so that a pin
// changes together with its card.

import { isTrustState, type MapPin } from '@hereabouts/shared';
import { useMemo } from 'react';
import { usePredictedPosts } from '../post/useVote';

export function usePredictedPins(pins: MapPin[] | undefined): MapPin[] {
  const predictedPosts = usePredictedPosts();

  return useMemo(
    () =>
      (pins ?? []).map(pin => {
        const state = predictedPosts.get(pin.id)?.state;
        return state && isTrustState(state) ? { ...pin, state } : pin;
      }),
    [pins, predictedPosts]
  );
}
