// The empty state of an open or a closed thread.

import type { PulseQuestion } from '@hereabouts/shared';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRemainingMs } from '../../hooks/pulse/useThread';
import { EmptyState } from '../common/EmptyState';

export function EmptyThread({ question }: { question: PulseQuestion }) {
  const isOpen = useRemainingMs(question) > 0;

  return isOpen ? (
    <EmptyState
      icon={MessageCircle}
      title="No answers yet"
      message="Answers from people on the spot appear here the moment they’re sent."
    />
  ) : (
    <EmptyState
      icon={MessageCircle}
      tone="unverified"
      title="No answers"
      message="Nobody answered before this question closed."
    />
  );
}
