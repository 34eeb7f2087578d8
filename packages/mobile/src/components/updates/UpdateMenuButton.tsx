// An update's button: Delete for its author, ContentMenu for other users.

import type { Author, PostUpdate } from '@hereabouts/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { useDeleteUpdate } from '../../hooks/updates/useUpdates';
import { RoundButton } from '../common/RoundButton';
import { ContentMenu } from '../moderation/ContentMenu';

interface UpdateMenuButtonProps {
  update: PostUpdate;
  writer: Author;
}

export function UpdateMenuButton({ update, writer }: UpdateMenuButtonProps) {
  const isOwnUpdate = useSession().user?.id === writer.id;
  const confirmAndDelete = useDeleteUpdate(update);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isOwnUpdate) {
    return (
      <RoundButton
        icon={Trash}
        accessibilityLabel="Delete your update"
        variant="plain"
        color="secondaryText"
        onPress={confirmAndDelete}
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
