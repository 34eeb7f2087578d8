// A screen that renders `children` only while the user has moderator access.

import { useNavigation } from '@react-navigation/native';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useSession } from '../../context/SessionContext';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { AccountScreen } from '../common/AccountScreen';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';

interface ModeratorScreenProps {
  title: string;
  /** The error of the screen's query. */
  error: Error | null;
  children: ReactNode;
}

export function ModeratorScreen({
  title,
  error,
  children,
}: ModeratorScreenProps) {
  const navigation = useNavigation();
  const hasAccess =
    useSession().user?.role === 'moderator' &&
    !hasErrorCode(error, 'forbidden', 'account_suspended', 'account_banned');

  return (
    <AccountScreen title={title}>
      {hasAccess ? (
        children
      ) : (
        <EmptyState
          icon={ShieldOff}
          tone="unverified"
          title="You can’t moderate right now"
          message="Your account no longer has access to the queue. The decisions you made still stand."
        >
          <Button
            label="Go back"
            size="small"
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </AccountScreen>
  );
}
