import { createPost, NOW } from '../../../__tests__/support/factories';
import { applyVote } from '../applyVote';

it('adds a first vote to its count', () => {
  expect(
    applyVote(createPost({ dispute_count: 1 }), 'dispute', NOW)
  ).toMatchObject({ dispute_count: 2, state: 'disputed' });
});

it('moves a changed vote from one count to the other', () => {
  const post = createPost({ confirm_count: 3, viewer_vote: 'confirm' });

  expect(applyVote(post, 'dispute', NOW)).toMatchObject({
    confirm_count: 2,
    dispute_count: 1,
  });
});
