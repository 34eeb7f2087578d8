// The shaded circle of a cell with sensitive posts. Memoized by content.

import { SENSITIVE_AREA_RADIUS_M } from '@hereabouts/shared';
import { memo } from 'react';
import {
  arePinsEqual,
  getGroupState,
  type PinGroup,
} from '../../helpers/map/pinGroups';
import { ShadedCircle } from './ShadedCircle';

export const AreaCircle = memo(
  function AreaCircle({ area }: { area: PinGroup }) {
    return (
      <ShadedCircle
        center={area.position}
        radiusM={SENSITIVE_AREA_RADIUS_M}
        tone={getGroupState(area)}
      />
    );
  },
  (previous, next) => arePinsEqual(previous.area.pins, next.area.pins)
);
