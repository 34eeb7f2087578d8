// The menu on someone else's post, question or answer: Report and Block.

import {
  REPORT_REASONS,
  type Author,
  type ContentTarget,
} from '@hereabouts/shared';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { FLAG_REASON_LABELS } from '../../config/flagReasons';
import { useMemberAction } from '../../context/MemberActionContext';
import { useBlockAuthor } from '../../hooks/moderation/useBlockAuthor';
import { useReport } from '../../hooks/moderation/useReport';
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
  const { runAsMember } = useMemberAction();
  const sendReport = useReport();
  const blockAuthor = useBlockAuthor(onBlocked);
  const [isChoosingReason, setIsChoosingReason] = useState(false);

  return (
    <>
      {isOpen && (
        <OptionSheet
          title="Something wrong?"
          options={[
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
