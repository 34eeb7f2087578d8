// The Compose screen. Renders ComposeForm once the account's draft has loaded.

import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ComposeForm } from '../../components/compose/ComposeForm';
import { useIsDraftLoaded } from '../../hooks/compose/useDraft';

export function ComposeScreen() {
  const isDraftLoaded = useIsDraftLoaded();

  return (
    <Screen>
      {isDraftLoaded ? (
        <ComposeForm />
      ) : (
        <ScreenHeader title="New post" isModal />
      )}
    </Screen>
  );
}
