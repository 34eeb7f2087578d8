// The open or the hidden items of the moderation queue.

import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { QueueStatus } from '../../helpers/moderation/moderationActions';
import type { useModerationQueue } from '../../hooks/moderation/useModeration';
import { EmptyState } from '../common/EmptyState';
import { QueryList } from '../common/QueryList';
import { PostSkeleton } from '../post/PostSkeleton';
import { QueueItemCard } from './QueueItemCard';

interface QueueListProps {
  queue: ReturnType<typeof useModerationQueue>;
  status: QueueStatus;
}

const EMPTY_STATES = {
  open: {
    icon: ShieldCheck,
    tone: 'verified',
    title: 'All clear',
    message:
      'Reported and auto-flagged posts, updates, questions and answers will show up here.',
  },
  hidden: {
    icon: EyeOff,
    tone: 'unverified',
    title: 'Nothing is hidden',
    message: 'Whatever gets hidden is listed here, so a mistake can be undone.',
  },
} as const;

export function QueueList({ queue, status }: QueueListProps) {
  return (
    <QueryList
      query={queue.query}
      paging={queue.query}
      items={queue.items}
      renderItem={({ item }) => (
        <QueueItemCard item={item} queueStatus={status} />
      )}
      keyExtractor={item => `${item.target_type}/${item.target_id}`}
      skeleton={<PostSkeleton />}
      emptyState={<EmptyState {...EMPTY_STATES[status]} />}
    />
  );
}
