// The shaded circle of a cell with sensitive posts. Memoized by content.

import { SENSITIVE_AREA_RADIUS_M } from '@hereabouts/shared';
import { memo } from 'react';
import {
  arePinsEqual,
  getGroupState,
  type PinGroup,
} from '../../helpers/map/pinGroups';
import { ShadedCircle, type CircleVariant } from './ShadedCircle';

interface AreaCircleProps {
  area: PinGroup;
  variant: CircleVariant;
}

export const AreaCircle = memo(
  function AreaCircle({ area, variant }: AreaCircleProps) {
    return (
      <ShadedCircle
        center={area.position}
        radiusM={SENSITIVE_AREA_RADIUS_M}
        tone={getGroupState(area)}
        variant={variant}
      />
    );
  },
  (previous, next) =>
    previous.variant === next.variant &&
    arePinsEqual(previous.area.pins, next.area.pins)
);
