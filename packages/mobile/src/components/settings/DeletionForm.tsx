// The account deletion form: DELETION_EFFECTS and the confirmation field.

import { DELETION_CONFIRMATION, DELETION_EFFECTS } from '@hereabouts/shared';
import { ICONS } from '../../config/icons';
import { useDeletionForm } from '../../hooks/auth/useSignOut';
import { Button } from '../common/Button';
import { FeatureRow } from '../common/FeatureRow';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { FeatureSection } from './FeatureSection';

export function DeletionForm() {
  const { control, isConfirmed, isSubmitting, submitForm } = useDeletionForm();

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
        {DELETION_EFFECTS.map(({ iconName, ...effect }) => (
          <FeatureRow key={effect.title} icon={ICONS[iconName]} {...effect} />
        ))}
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
