// Context that defers a signed-out user's write action until sign-in completes.

import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactNode } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

interface MemberActionValue {
  /** Runs `action` now, or once the user has signed in and has a handle. */
  runAsMember: (action?: () => void) => void;
  /** Runs the deferred action. SignInScreen calls it after sign-in. */
  resumeAction: () => void;
}

const [MemberActionContext, useMemberAction] =
  createRequiredContext<MemberActionValue>('MemberActionContext');
export { useMemberAction };

export function MemberActionProvider({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const isMember = Boolean(useSession().user?.handle);
  const pendingActionRef = useRef<() => void>(undefined);

  const value = useMemo<MemberActionValue>(
    () => ({
      runAsMember(action) {
        if (isMember) {
          action?.();
        } else {
          pendingActionRef.current = action;
          navigation.navigate('SignIn');
        }
      },
      resumeAction() {
        const action = pendingActionRef.current;
        pendingActionRef.current = undefined;
        action?.();
      },
    }),
    [isMember, navigation]
  );

  return <MemberActionContext value={value}>{children}</MemberActionContext>;
}
