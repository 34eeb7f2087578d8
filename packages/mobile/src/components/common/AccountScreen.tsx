// A screen that renders `children` while signed in, and otherwise a Sign in button.

import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface AccountScreenProps {
  title: string;
  isModal?: boolean;
  children: ReactNode;
}

export function AccountScreen({
  title,
  isModal,
  children,
}: AccountScreenProps) {
  const { user } = useSession();
  const { runAsMember } = useMemberAction();

  return (
    <Screen>
      <ScreenHeader title={title} isModal={isModal} />
      {user ? (
        children
      ) : (
        <EmptyState
          icon={LogIn}
          title="You’re signed out"
          message="Sign in to pick up where you left off."
        >
          <Button label="Sign in" size="small" onPress={runAsMember} />
        </EmptyState>
      )}
    </Screen>
  );
}
