import { createPin } from '../../../__tests__/support/mapFactories';
import { getPrimaryPin } from '../pinGroups';

describe('a group’s primary pin', () => {
  it('is the verified one among verified, unverified and disputed pins', () => {
    const pins = [
      createPin({ category: 'safety', state: 'disputed' }),
      createPin({ category: 'other', state: 'verified' }),
      createPin({ category: 'deal', state: 'unverified' }),
    ];

    expect(getPrimaryPin({ pins }).state).toBe('verified');
  });

  it.each([
    ['safety', ['lost_pet', 'safety']],
    ['lost_pet', ['deal', 'lost_pet']],
    ['deal', ['other', 'deal', 'event']],
  ])(
    'has the category %s among the unverified pins %j',
    (expectedCategory, categories) => {
      const pins = categories.map(category => createPin({ category }));

      expect(getPrimaryPin({ pins }).category).toBe(expectedCategory);
    }
  );
});
