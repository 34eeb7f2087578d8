import { MINUTE_MS } from '@hereabouts/shared';
import { EMPTY_FORM_VALUES, setCategory, setDetail } from '../postForm';

const trafficValues = setCategory(EMPTY_FORM_VALUES, 'traffic');
const collisionValues = setDetail(trafficValues, 'incident_type', 'collision');

describe('setDetail', () => {
  it('replaces the default title of the previous option', () => {
    expect(setDetail(collisionValues, 'incident_type', 'closure').title).toBe(
      'Closure'
    );
  });

  it('keeps a typed title', () => {
    const values = { ...trafficValues, title: 'Two cars on Damen' };

    expect(setDetail(values, 'incident_type', 'collision').title).toBe(
      'Two cars on Damen'
    );
  });
});

describe('setCategory', () => {
  it('clears the default title of the previous category', () => {
    expect(setCategory(collisionValues, 'deal').title).toBe('');
  });

  it.each([
    [30, 180],
    [1_440, 1_440],
  ])(
    'turns a Traffic duration of %i minutes into %i for Lost pet',
    (minuteCount, expected) => {
      const times = {
        ...trafficValues.times,
        durationMs: minuteCount * MINUTE_MS,
      };

      const values = setCategory({ ...trafficValues, times }, 'lost_pet');

      expect(values.times.durationMs).toBe(expected * MINUTE_MS);
    }
  );
});
