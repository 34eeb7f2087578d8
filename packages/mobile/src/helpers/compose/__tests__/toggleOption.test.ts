import { POST_KINDS } from '../../../config/postKinds';
import { toggleOption } from '../toggleOption';

const singleChoice = POST_KINDS.lost_pet.fields.species;
const multipleChoice = POST_KINDS.garage_sale.fields.payment_methods;

describe('toggleOption', () => {
  it('replaces a single choice', () => {
    expect(toggleOption(singleChoice, 'dog', 'cat')).toBe('cat');
  });

  it('clears a single choice on a second tap', () => {
    expect(toggleOption(singleChoice, 'dog', 'dog')).toBeNull();
  });

  it('keeps multiple choices in display order', () => {
    expect(toggleOption(multipleChoice, ['app'], 'cash')).toEqual([
      'cash',
      'app',
    ]);
  });

  it('returns null when the last of multiple choices is cleared', () => {
    expect(toggleOption(multipleChoice, ['cash'], 'cash')).toBeNull();
  });
});
