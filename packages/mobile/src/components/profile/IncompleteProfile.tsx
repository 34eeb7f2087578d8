// The Profile tab's content for an account without a handle.

import AtSign from 'lucide-react-native/icons/at-sign';
import { useMemberAction } from '../../context/MemberActionContext';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PageLayout } from '../common/PageLayout';
import { AccountActions } from '../settings/AccountActions';

export function IncompleteProfile() {
  const { runAsMember } = useMemberAction();

  return (
    <PageLayout>
      <Card>
        <EmptyState
          icon={AtSign}
          title="One step left"
          message="You need a handle to post, vote, ask and follow. It doesn’t have to be your name."
        >
          <Button label="Pick a handle" size="small" onPress={runAsMember} />
        </EmptyState>
      </Card>
      <AccountActions />
    </PageLayout>
  );
}
