// The entry to the moderation queue, with the number of open items.

import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useModerationQueue } from '../../hooks/moderation/useModerationQueue';
import { Badge } from '../common/Badge';
import { LinkRow } from '../common/LinkRow';

export function ModerationLink() {
  const navigation = useNavigation();
  const { query, items = [] } = useModerationQueue('open');

  return (
    <LinkRow
      icon={ShieldCheck}
      tone="verified"
      title="Moderation queue"
      badge={
        items.length > 0 && (
          <Badge
            label={`${items.length}${query.hasNextPage ? '+' : ''} open`}
            tone="warning"
          />
        )
      }
      onPress={() => navigation.navigate('ModerationQueue')}
    />
  );
}
