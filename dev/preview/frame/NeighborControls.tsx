// Makes a demo user post, confirm or answer near the device.

import type { Position } from '@hereabouts/shared';
import { useMutation } from '@tanstack/react-query';
import { NEIGHBOR_ACTIONS, type NeighborAction } from '../../previewContract';
import { requestNeighborAction } from './controlApi';
import { ControlRow } from './ControlRow';

const ACTION_LABELS: Record<NeighborAction, string> = {
  post: 'Post',
  confirmation: 'Confirmation',
  answer: 'Answer',
};

interface NeighborControlsProps {
  position: Position;
}

export function NeighborControls({ position }: NeighborControlsProps) {
  const {
    mutate: runAction,
    data: message,
    error,
  } = useMutation({
    mutationFn: (action: NeighborAction) =>
      requestNeighborAction(action, position),
  });

  return (
    <section>
      <h2>Neighbors</h2>
      <ControlRow label="Add">
        {NEIGHBOR_ACTIONS.map(action => (
          <button key={action} onClick={() => runAction(action)}>
            {ACTION_LABELS[action]}
          </button>
        ))}
      </ControlRow>
      <output>
        {error?.message ??
          message ??
          'Neighbors respond to the newest post or question near you.'}
      </output>
    </section>
  );
}
