// The row that opens the moderation queue, with the open item count.

import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useModerationQueue } from '../../hooks/moderation/useModeration';
import { LinkRow } from '../common/LinkRow';

export function ModerationLink() {
  const navigation = useNavigation();
  const { query, items } = useModerationQueue('open');

  return (
    <LinkRow
      icon={ShieldCheck}
      tone="verified"
      title="Moderation queue"
      subtitle={
        items &&
        `${items.length || 'Nothing'}${query.hasNextPage ? '+' : ''} to review`
      }
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
