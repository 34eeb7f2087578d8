// The Notice for a hidden, scheduled, closed or expired post.

import { describePostEnding, type Post } from '@hereabouts/shared';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { useSession } from '../../context/SessionContext';
import { describeFeedPlacement } from '../../helpers/compose/postTimes';
import { useClock } from '../../hooks/useClock';
import { Notice } from '../common/Notice';
import { HiddenNotice } from '../moderation/HiddenNotice';

export function PostStatusNotice({ post }: { post: Post }) {
  const isOwnPost = useSession().user?.id === post.author.id;
  const { now } = useClock();
  const startsAt = new Date(post.starts_at);

  if (post.hidden_status)
    return <HiddenNotice type="post" status={post.hidden_status} />;
  if (post.state === 'expired')
    return (
      <Notice icon={Clock} tone="primary" message={describePostEnding(post)} />
    );
  // An unscheduled post has `starts_at` equal to `created_at`, which can be
  // after `now` if the device clock is behind.
  const isScheduled = startsAt > now && post.starts_at !== post.created_at;
  if (!isOwnPost || !isScheduled) return null;

  return (
    <Notice
      icon={CalendarClock}
      tone="primary"
      message={describeFeedPlacement(startsAt, now)}
    />
  );
}
