// Writes a new post, starting from the account's saved draft.

import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ComposeForm } from '../../components/compose/ComposeForm';
import { useRestoredDraft } from '../../hooks/compose/useRestoredDraft';

export function ComposeScreen() {
  const restored = useRestoredDraft();

  return (
    <Screen>
      {restored ? (
        <ComposeForm restored={restored} />
      ) : (
        <ScreenHeader title="New post" isModal />
      )}
    </Screen>
  );
}
