// Explains account deletion and takes the typed confirmation.

import { DELETION_CONFIRMATION } from '@hereabouts/shared';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useDeletionForm } from '../../hooks/profile/useAccountDeletion';
import { Button } from '../common/Button';
import { FeatureRow } from '../common/FeatureRow';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { FeatureSection } from './FeatureSection';

export function DeletionForm({ userId }: { userId: string }) {
  const { control, isConfirmed, isSubmitting, submitForm } =
    useDeletionForm(userId);

  return (
    <FormLayout
      actions={
        <Button
          label="Request deletion"
          variant="destructive"
          isDisabled={!isConfirmed}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FeatureSection title="What happens">
        <FeatureRow
          icon={EyeOff}
          tone="warning"
          title="Right away"
          description="You’re signed out everywhere. Your posts, questions and answers disappear, and your votes stop counting."
        />
        <FeatureRow
          icon={Trash}
          tone="warning"
          title="Within 24 hours"
          description="Your account is erased, with your e-mail address, photos, follows and all you wrote."
        />
        <FeatureRow
          icon={TriangleAlert}
          tone="disputed"
          title="This can’t be undone"
          description="You can sign up again afterwards, but you’ll start from scratch."
        />
      </FeatureSection>
      <TextField
        control={control}
        name="confirmation"
        label={`Type ${DELETION_CONFIRMATION} to confirm`}
        hint="Use capital letters."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormLayout>
  );
}
