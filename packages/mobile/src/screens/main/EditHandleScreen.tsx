// The Change handle screen.

import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { HandleField } from '../../components/auth/HandleField';
import { AccountScreen } from '../../components/common/AccountScreen';
import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { Notice } from '../../components/common/Notice';
import { useHandleForm } from '../../hooks/auth/useSignInForms';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function EditHandleScreen() {
  const [isSaved, setIsSaved] = useState(false);
  const { control, isSubmitting, submitForm } = useHandleForm(() =>
    setIsSaved(true)
  );
  const { isDirty } = useFormState({ control });
  useDiscardGuard({ isDirty, isSaved, message: 'Your handle stays as it is.' });

  return (
    <AccountScreen title="Change handle" isModal>
      <FormLayout
        actions={
          <Button
            label="Save"
            isDisabled={!isDirty}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        }
      >
        <HandleField control={control} onSubmit={submitForm} />
        <Notice
          icon={Info}
          tone="primary"
          message="Your posts and answers will show the new handle, and anyone can take your old one."
        />
      </FormLayout>
    </AccountScreen>
  );
}
