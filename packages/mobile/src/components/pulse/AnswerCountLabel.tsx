// A question's answer count, in the primary color if it is above 0.

import MessageCircle from 'lucide-react-native/icons/message-circle';
import { formatCount } from '../../helpers/format/formatText';
import { IconLabel } from '../common/IconLabel';

export function AnswerCountLabel({ count }: { count: number }) {
  return (
    <IconLabel
      icon={MessageCircle}
      label={formatCount(count, 'answer')}
      color={count > 0 ? 'primary' : 'secondaryText'}
    />
  );
}
