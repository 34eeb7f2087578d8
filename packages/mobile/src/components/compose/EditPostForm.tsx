// The Edit post form, or an EmptyState once the post is no longer editable.

import {
  EDIT_WINDOW_MS,
  isEditWindowOpen,
  type Post,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { describeFormKind } from '../../helpers/compose/postForm';
import { formatCount } from '../../helpers/format/formatText';
import { formatDuration } from '../../helpers/format/formatTime';
import { useEditPost } from '../../hooks/post/useOwnPost';
import { useClock } from '../../hooks/useClock';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PostFields } from './PostFields';
import { PostFormLayout } from './PostFormLayout';

function findLockReason(post: Post, now: Date): string | null {
  if (post.state === 'expired')
    return 'This post has ended, so it can’t be changed.';
  if (!isEditWindowOpen(new Date(post.created_at), now))
    return `Posts can only be edited in their first ${formatDuration(EDIT_WINDOW_MS)}. You can still close or delete this one and post again.`;
  return null;
}

function describeVoteReset(post: Post, now: Date): string {
  const voteCount = post.confirm_count + post.dispute_count;
  const votes =
    voteCount > 0
      ? `this post’s ${formatCount(voteCount, 'vote')}`
      : 'any votes';
  const remainingMs =
    Date.parse(post.created_at) + EDIT_WINDOW_MS - now.getTime();
  return `Saving a change resets ${votes}. You can edit for another ${formatDuration(remainingMs)}.`;
}

export function EditPostForm({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { now } = useClock();
  const { form, isDirty, saveChanges } = useEditPost(post);
  const lockReason = findLockReason(post, now);

  // A dirty form stays mounted, so that the user can copy its text.
  if (lockReason && !isDirty)
    return (
      <EmptyState icon={Lock} title="Editing has closed" message={lockReason}>
        <Button
          label="Back to post"
          size="small"
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );

  return (
    <PostFormLayout
      form={form}
      submitLabel={lockReason ? 'Editing has closed' : 'Save changes'}
      submittingLabel="Saving…"
      isSubmitDisabled={lockReason !== null}
      onSubmit={saveChanges}
    >
      {lockReason ? (
        <Notice icon={Lock} tone="disputed" message={lockReason} />
      ) : (
        <Notice icon={RotateCcw} message={describeVoteReset(post, now)} />
      )}
      <PostFields
        form={form}
        title={describeFormKind(post.category, form.values)}
      />
    </PostFormLayout>
  );
}
