// The button of an update: Delete for its writer, Report and Block for others.

import type { Author, PostUpdate } from '@hereabouts/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useRefetchUpdates } from '../../hooks/updates/useUpdates';
import { deleteUpdate } from '../../services/api/updates';
import { RoundButton } from '../common/RoundButton';
import { ContentMenu } from '../moderation/ContentMenu';

interface UpdateMenuButtonProps {
  update: PostUpdate;
  writer: Author;
}

export function UpdateMenuButton({ update, writer }: UpdateMenuButtonProps) {
  const isOwnUpdate = useSession().user?.id === writer.id;
  const { askConfirmation, showError } = useFeedback();
  const refetchUpdates = useRefetchUpdates();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmAndDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this update?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteUpdate(update.id);
    await refetchUpdates(update.post_id);
  }

  if (isOwnUpdate) {
    return (
      <RoundButton
        icon={Trash}
        accessibilityLabel="Delete your update"
        variant="plain"
        color="secondaryText"
        onPress={() => void confirmAndDelete().catch(showError)}
      />
    );
  }

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        accessibilityLabel={`Options for the update by @${writer.handle}`}
        variant="plain"
        color="secondaryText"
        onPress={() => setIsMenuOpen(true)}
      />
      <ContentMenu
        target={{ target_type: 'update', target_id: update.id }}
        author={writer}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
