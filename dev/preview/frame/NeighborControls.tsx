// Makes a demo user post, confirm or answer near the device.

import type { Position } from '@hereabouts/shared';
import { useState } from 'react';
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
  const [message, setMessage] = useState(
    'Neighbours respond to the newest post or question near you.'
  );

  function runAction(action: NeighborAction) {
    void requestNeighborAction(action, position).catch(String).then(setMessage);
  }

  return (
    <section>
      <h2>Neighbours</h2>
      <ControlRow label="Add">
        {NEIGHBOR_ACTIONS.map(action => (
          <button key={action} onClick={() => runAction(action)}>
            {ACTION_LABELS[action]}
          </button>
        ))}
      </ControlRow>
      <output>{message}</output>
    </section>
  );
}
