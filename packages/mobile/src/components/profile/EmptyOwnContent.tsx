// What Profile says before the first post or answer, with the next step.

import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import type { OwnContentType } from '../../hooks/profile/useOwnContent';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptyOwnContent({
  contentType,
}: {
  contentType: OwnContentType;
}) {
  const navigation = useNavigation();
  const openCompose = useOpenCompose();

  return contentType === 'posts' ? (
    <EmptyState
      icon={Megaphone}
      title="You haven’t posted yet"
      message="Seen a food truck, a closed road or a lost pet? Tell your neighbors."
    >
      <Button label="Post" icon={Plus} size="small" onPress={openCompose} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={MessagesSquare}
      title="You haven’t answered yet"
      message="Someone may be asking about the very spot you’re in."
    >
      <Button
        label="See questions nearby"
        size="small"
        onPress={() => navigation.navigate('Tabs', { screen: 'Pulse' })}
      />
    </EmptyState>
  );
}
