import { getTimestamp } from '../../../__tests__/support/factories';
import { mergeThreadPages } from '../pulseCache';

/** Each number is an answer's id and its creation time. */
function listMergedIds(...pageIds) {
  const pages = pageIds.map(ids => ({
    answers: ids.map(id => ({ id, created_at: getTimestamp(id) })),
  }));
  return mergeThreadPages({ pages }).answers.map(({ id }) => id);
}

describe('mergeThreadPages', () => {
  it('puts the answers of the second page before those of the first', () => {
    expect(listMergedIds([3, 4], [1, 2])).toEqual([1, 2, 3, 4]);
  });

  it('lists a restored answer that is in two pages once', () => {
    expect(listMergedIds([3, 4, 1], [1, 2])).toEqual([1, 2, 3, 4]);
  });
});
