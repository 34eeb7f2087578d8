// PinGroup, the posts of one marker, and functions that build and compare groups.

import {
  calculateDistanceM,
  getDisplayPosition,
  SENSITIVE_AREA_RADIUS_M,
  TRUST_STATES,
  type Category,
  type MapPin,
  type Position,
  type TrustState,
} from '@hereabouts/shared';

export interface PinGroup {
  /** An `area` holds the sensitive posts of one cell. */
  kind: 'pin' | 'area' | 'cluster';
  position: Position;
  /** Where the label of an `area` is drawn, if not at `position`. */
  labelPosition?: Position;
  pins: [MapPin, ...MapPin[]];
}

export interface TrustCount {
  state: TrustState;
  count: number;
}

const COLOCATION_RADIUS_M = 15;
/** The default is 0. */
const CATEGORY_PRIORITIES: Partial<Record<Category, number>> = {
  safety: 2,
  lost_pet: 1,
  other: -1,
};

/** One group for each ordinary post, and one for each cell with sensitive posts. */
export function groupPins(pins: MapPin[]): PinGroup[] {
  const groups = new Map<string, PinGroup>();
  for (const pin of pins) {
    const position = getDisplayPosition(pin);
    const kind = pin.is_sensitive ? 'area' : 'pin';
    const key = pin.is_sensitive ? `${position.lat},${position.lng}` : pin.id;
    const group = groups.get(key);
    if (group) group.pins.push(pin);
    else groups.set(key, { kind, position, pins: [pin] });
  }
  return [...groups.values()];
}

/** Of the areas whose circle contains `position`, the one with the nearest center. */
export function findAreaAt(
  pins: MapPin[],
  position: Position
): PinGroup | undefined {
  const measureDistanceM = (area: PinGroup) =>
    calculateDistanceM(position, area.position);
  return groupPins(pins.filter(pin => pin.is_sensitive))
    .filter(area => measureDistanceM(area) <= SENSITIVE_AREA_RADIUS_M)
    .sort((first, second) => measureDistanceM(first) - measureDistanceM(second))
    .at(0);
}

/** Null for no groups. The groups must lie on one side of the antimeridian. */
export function mergeGroups(groups: PinGroup[]): PinGroup | null {
  const [firstGroup, ...otherGroups] = groups;
  if (!firstGroup) return null;
  if (otherGroups.length === 0) return firstGroup;

  const calculateMean = (axis: keyof Position) =>
    groups.reduce((sum, group) => sum + group.position[axis], 0) /
    groups.length;
  return {
    kind: 'cluster',
    position: { lat: calculateMean('lat'), lng: calculateMean('lng') },
    pins: [...firstGroup.pins, ...otherGroups.flatMap(group => group.pins)],
  };
}

/** True when zooming in would not usefully separate the group's posts. */
export function arePinsColocated({ position, pins }: PinGroup): boolean {
  return pins.every(
    pin =>
      calculateDistanceM(position, getDisplayPosition(pin)) <=
      COLOCATION_RADIUS_M
  );
}

/** In feed order, including the states with a count of 0. */
export function countTrustStates(pins: MapPin[]): TrustCount[] {
  return TRUST_STATES.map(state => ({
    state,
    count: pins.filter(pin => pin.state === state).length,
  }));
}

/** The counts of the states that occur in `pins`. */
export function getTrustMix(pins: MapPin[]): TrustCount[] {
  return countTrustStates(pins).filter(({ count }) => count > 0);
}

/** Sorts the most trusted post first, then the most urgent. */
function comparePins(first: MapPin, second: MapPin): number {
  const getPriority = (pin: MapPin) => CATEGORY_PRIORITIES[pin.category] ?? 0;
  return (
    TRUST_STATES.indexOf(first.state) - TRUST_STATES.indexOf(second.state) ||
    getPriority(second) - getPriority(first)
  );
}

/** The post whose glyph the marker shows. */
export function getPrimaryPin({ pins }: PinGroup): MapPin {
  return pins.reduce((primaryPin, pin) =>
    comparePins(pin, primaryPin) < 0 ? pin : primaryPin
  );
}

/** A mixed group is neutral, so that no post takes on another's trust color. */
export function getGroupState({ pins }: PinGroup): TrustState {
  const { state } = pins[0];
  return pins.every(pin => pin.state === state) ? state : 'unverified';
}

/** Compares what a marker draws. A post's position and category never change. */
export function arePinsEqual(first: MapPin[], second: MapPin[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, state }, index) => {
      const otherPin = second[index];
      return id === otherPin?.id && state === otherPin.state;
    })
  );
}
