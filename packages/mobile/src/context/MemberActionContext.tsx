// Lets a signed-out user start a write action, sign in, and then resume it.

import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, type ReactNode } from 'react';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';

interface MemberActionValue {
  /** Runs `action` now, or once the user has signed in and has a handle. */
  runAsMember: (action?: () => void) => void;
  /** For the sign-in screen, when it has finished. */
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
