import { createPin } from '../../../__tests__/support/mapFactories';
import { calculateRingArcs } from '../ringArcs';

function createPins(counts) {
  return Object.entries(counts).flatMap(([state, count]) =>
    Array(count).fill(createPin({ state }))
  );
}

it('returns one full-length arc for pins of one state', () => {
  expect(calculateRingArcs(createPins({ verified: 4 }), 100)).toEqual([
    { state: 'verified', start: 0, length: 100 },
  ]);
});

it('returns arcs proportional to the counts, with gaps between the states', () => {
  const pins = createPins({ disputed: 1, verified: 2 });

  expect(calculateRingArcs(pins, 100)).toEqual([
    { state: 'verified', start: 1, length: 63 },
    { state: 'disputed', start: 66, length: 33 },
  ]);
});

it('returns an arc of about 3% for 1 disputed pin among 1,000', () => {
  const pins = createPins({ verified: 999, disputed: 1 });

  expect(calculateRingArcs(pins, 100)[1].length).toBeCloseTo(3.09);
});
