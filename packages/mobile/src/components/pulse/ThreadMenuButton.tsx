// A thread's header button: Close for the author, ContentMenu for other users.

import type { PulseQuestion } from '@hereabouts/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useCloseQuestion, useRemainingMs } from '../../hooks/pulse/useThread';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { Button } from '../common/Button';
import { RoundButton } from '../common/RoundButton';
import { ContentMenu } from '../moderation/ContentMenu';

export function ThreadMenuButton({ question }: { question: PulseQuestion }) {
  const isOwnQuestion = useSession().user?.id === question.author.id;
  const isOpen = useRemainingMs(question) > 0;
  const closeQuestion = useCloseQuestion(question.id);
  const leaveScreen = useLeaveScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isOwnQuestion)
    return (
      isOpen && (
        <Button
          label="Close"
          accessibilityLabel="Close your question"
          variant="text"
          size="small"
          onPress={() => void closeQuestion()}
        />
      )
    );

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        variant="plain"
        accessibilityLabel="Report or block"
        onPress={() => setIsMenuOpen(true)}
      />
      <ContentMenu
        target={{ target_type: 'question', target_id: question.id }}
        author={question.author}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onBlocked={leaveScreen}
      />
    </>
  );
}
