// The notice and the option sheet for a post that an earlier request stored,
// and that has expired or differs from the draft.

import type { Post } from '@hereabouts/shared';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { canApplyDraft, type PostDraft } from '../../helpers/compose/postDraft';
import {
  useComposeNavigation,
  useEarlierPost,
} from '../../hooks/compose/useDraft';
import { useClock } from '../../hooks/useClock';
import { Notice } from '../common/Notice';
import { OptionSheet, type SheetOption } from '../common/OptionSheet';

interface EarlierPostSheetProps {
  post: Post;
  draft: PostDraft;
  onEdit: () => void;
  onPostAsNew: () => void;
  onClose: () => void;
}

function describeEarlierPost({ title, state }: Post): string {
  return state === 'expired'
    ? `“${title}” went through earlier, and has ended since.`
    : `“${title}” went through before your latest changes.`;
}

export function EarlierPostNotice() {
  const post = useEarlierPost();
  const { replaceCompose } = useComposeNavigation();
  if (!post) return null;

  return (
    <Notice
      icon={CircleCheck}
      tone="primary"
      message={describeEarlierPost(post)}
      action={{ label: 'View post', onPress: () => replaceCompose(post) }}
    />
  );
}

export function EarlierPostSheet({
  post,
  draft,
  onEdit,
  onPostAsNew,
  onClose,
}: EarlierPostSheetProps) {
  const { now } = useClock();
  const options: SheetOption[] = [
    {
      label: 'Make a new post',
      description: 'The earlier one stays as it is.',
      icon: Plus,
      onPress: onPostAsNew,
    },
  ];
  if (canApplyDraft(post, draft, now))
    options.unshift({
      label: 'Update that post',
      description: 'Saves your changes and resets its votes.',
      icon: Pencil,
      onPress: onEdit,
    });

  return (
    <OptionSheet
      title="You’ve already posted this"
      message={describeEarlierPost(post)}
      options={options}
      onClose={onClose}
    />
  );
}
