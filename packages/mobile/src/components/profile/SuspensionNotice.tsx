// Tells a suspended member what is paused, and until when.

import Ban from 'lucide-react-native/icons/ban';
import { formatDateTime } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { Notice } from '../common/Notice';

export function SuspensionNotice({ endsAt }: { endsAt: Date }) {
  const clock = useClock();
  if (endsAt <= clock.now) return null;

  return (
    <Notice
      icon={Ban}
      message={`A moderator suspended your account until ${formatDateTime(endsAt, clock)}. You can still read, but not post, vote, ask, answer or follow.`}
    />
  );
}
