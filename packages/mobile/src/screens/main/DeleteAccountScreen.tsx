// The account deletion screen. It closes when the session ends.

import { useEffect } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { DeletionForm } from '../../components/settings/DeletionForm';
import { useSession } from '../../context/SessionContext';
import type { StackScreenProps } from '../../navigation/types';

export function DeleteAccountScreen({
  navigation,
}: StackScreenProps<'DeleteAccount'>) {
  const { user } = useSession();

  useEffect(() => {
    if (!user) navigation.popToTop();
  }, [navigation, user]);

  return (
    <Screen>
      <ScreenHeader title="Delete my data" />
      {user && <DeletionForm />}
    </Screen>
  );
}
