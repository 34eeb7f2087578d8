// The empty states of Profile's posts, questions and answers.

import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import { useMemberAction } from '../../context/MemberActionContext';
import { useOpenCompose } from '../../hooks/post/useOpenCompose';
import type { OwnContentType } from '../../hooks/profile/useProfile';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

export function EmptyOwnContent({
  contentType,
}: {
  contentType: OwnContentType;
}) {
  const navigation = useNavigation();
  const openCompose = useOpenCompose();
  const { runAsMember } = useMemberAction();

  if (contentType === 'questions')
    return (
      <EmptyState
        icon={MessagesSquare}
        title="You haven’t asked yet"
        message="Wondering about a line, a noise or a detour? People on the spot can tell you."
      >
        <Button
          label="Ask"
          icon={Plus}
          size="small"
          onPress={() => runAsMember(() => navigation.navigate('Ask'))}
        />
      </EmptyState>
    );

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
