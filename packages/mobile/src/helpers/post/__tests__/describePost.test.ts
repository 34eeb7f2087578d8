import { summarizePost } from '../describePost';
import { describeMissingConfirmations } from '../describeTrust';

describe('summarizePost', () => {
  it.each([
    [
      'food_truck',
      { vendor_name: 'Ember Wagon', queue_length: 'none' },
      'Ember Wagon · No line',
    ],
    [
      'traffic',
      { incident_type: 'roadworks', severity: 'blocked' },
      'Roadworks · Road blocked',
    ],
    [
      'safety',
      { hazard_type: 'ice', is_reported_to_authorities: false },
      'Ice',
    ],
    [
      'lost_pet',
      { report_type: 'lost', species: 'dog', pet_name: 'Biscuit' },
      'Lost dog · Answers to Biscuit',
    ],
    ['lost_pet', { report_type: 'found' }, 'Found pet'],
    [
      'garage_sale',
      { item_types: ['tools', 'books'], payment_methods: [] },
      'Tools, Books',
    ],
    [
      'popup',
      { organizer_name: 'Kiln Club', popup_type: 'other' },
      'Kiln Club',
    ],
    [
      'deal',
      { merchant_name: 'Roasters', offer_text: '50% off' },
      'Roasters · 50% off',
    ],
    [
      'event',
      { admission_text: 'Free', is_wheelchair_accessible: true },
      'Free · Wheelchair accessible',
    ],
    ['other', {}, ''],
  ])('summarizes %s %j as %j', (category, details, expected) => {
    expect(summarizePost({ category, details })).toBe(expected);
  });
});

describe('describeMissingConfirmations', () => {
  it.each([
    [0, 0, '3 confirmations to verify'],
    [2, 0, '1 more confirmation to verify'],
    [3, 1, '2 more confirmations to verify'],
    [
      0,
      2,
      'People nearby say this isn’t right. It needs 6 confirmations to verify.',
    ],
    [3, 0, null],
  ])(
    'describes %i confirmations and %i disputes as %j',
    (confirm_count, dispute_count, expected) => {
      expect(
        describeMissingConfirmations({ confirm_count, dispute_count })
      ).toBe(expected);
    }
  );
});
