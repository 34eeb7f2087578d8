// A blocked user's card with an Unblock button.

import type { Author } from '@hereabouts/shared';
import { useUnblock } from '../../hooks/moderation/useBlocks';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

export function BlockedUserCard({ user }: { user: Author }) {
  const unblock = useUnblock();

  return (
    <RowGroup>
      <Row
        title={`@${user.handle}`}
        leading={<Avatar handle={user.handle} />}
        trailing={
          <Button
            label="Unblock"
            accessibilityLabel={`Unblock @${user.handle}`}
            variant="neutral"
            size="small"
            isLoading={unblock.isPending && unblock.variables.id === user.id}
            onPress={() => unblock.mutate(user)}
          />
        }
      />
    </RowGroup>
  );
}
