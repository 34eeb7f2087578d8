// A followed place or person. Unfollow asks first, because the list offers no
// way to undo it.

import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useFollowMutations } from '../../hooks/follows/useFollows';
import { RoundButton } from '../common/RoundButton';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

interface FollowCardProps {
  followId: string;
  name: string;
  subtitle?: string;
  leading: ReactNode;
  confirmationMessage: string;
}

export function FollowCard({
  followId,
  name,
  subtitle,
  leading,
  confirmationMessage,
}: FollowCardProps) {
  const { askConfirmation } = useFeedback();
  const { unfollow } = useFollowMutations();

  async function confirmAndUnfollow() {
    const isConfirmed = await askConfirmation({
      title: `Unfollow ${name}?`,
      message: confirmationMessage,
      confirmLabel: 'Unfollow',
      isDestructive: true,
    });
    if (isConfirmed) unfollow.mutate(followId);
  }

  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={subtitle}
        leading={leading}
        trailing={
          <RoundButton
            icon={CircleMinus}
            variant="plain"
            color="disputed"
            accessibilityLabel={`Unfollow ${name}`}
            isDisabled={unfollow.isPending && unfollow.variables === followId}
            onPress={() => void confirmAndUnfollow()}
          />
        }
      />
    </RowGroup>
  );
}
