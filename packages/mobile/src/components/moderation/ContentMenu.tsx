// The Report and Block menu for another user's content. Moderators also get
// Hide and Review.

import {
  REPORT_REASONS,
  type Author,
  type ContentTarget,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { FLAG_REASON_LABELS } from '../../config/flagReasons';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';
import { describeAction } from '../../helpers/moderation/moderationActions';
import { useBlockAuthor } from '../../hooks/moderation/useBlocks';
import {
  useModerationAction,
  useReport,
} from '../../hooks/moderation/useModeration';
import { OptionSheet } from '../common/OptionSheet';

interface ContentMenuProps {
  target: ContentTarget;
  author: Author;
  /** The component stays mounted while closed, because Report opens a second sheet. */
  isOpen: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export function ContentMenu({
  target,
  author,
  isOpen,
  onClose,
  onBlocked,
}: ContentMenuProps) {
  const navigation = useNavigation();
  const isModerator = useSession().user?.role === 'moderator';
  const { confirmAndApply } = useModerationAction(target.target_id);
  const { runAsMember } = useMemberAction();
  const sendReport = useReport();
  const blockAuthor = useBlockAuthor(onBlocked);
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  const moderatorOptions = [
    {
      label: `Review @${author.handle}`,
      icon: UserSearch,
      onPress: () =>
        navigation.navigate('AccountReview', { userId: author.id }),
    },
    {
      label: `Hide ${target.target_type}`,
      icon: EyeOff,
      onPress: () =>
        void confirmAndApply(
          { ...target, action: 'hide' },
          describeAction('hide', { ...target, author, hidden_by: null })
        ),
    },
  ];

  return (
    <>
      {isOpen && (
        <OptionSheet
          title="Something wrong?"
          options={[
            ...(isModerator ? moderatorOptions : []),
            {
              label: `Report ${target.target_type}`,
              icon: Flag,
              onPress: () => runAsMember(() => setIsChoosingReason(true)),
            },
            {
              label: `Block @${author.handle}`,
              icon: Ban,
              isDestructive: true,
              onPress: () => runAsMember(() => void blockAuthor(author)),
            },
          ]}
          onClose={onClose}
        />
      )}
      {isChoosingReason && (
        <OptionSheet
          title={`Why report this ${target.target_type}?`}
          message="The author won’t see who reported it."
          options={REPORT_REASONS.map(reason => ({
            label: FLAG_REASON_LABELS[reason],
            onPress: () => sendReport({ ...target, reason }),
          }))}
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </>
  );
}
