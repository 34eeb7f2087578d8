// A followed place or person. Unfollow asks first, because the list offers no
// way to undo it.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useFollowMutations } from '../../hooks/follows/useFollows';
import { RADII } from '../../theme/metrics';
import { Button } from '../common/Button';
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
          <Button
            label="Unfollow"
            accessibilityLabel={`Unfollow ${name}`}
            variant="neutral"
            size="small"
            isLoading={unfollow.isPending && unfollow.variables === followId}
            onPress={() => void confirmAndUnfollow()}
            style={styles.button}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.pill },
});
