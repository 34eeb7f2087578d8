// Follows a person by their exact handle.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { HandleField } from '../../components/auth/HandleField';
import { AccountScreen } from '../../components/common/AccountScreen';
import { Button } from '../../components/common/Button';
import { FormLayout } from '../../components/common/FormLayout';
import { ListCaption } from '../../components/common/ListCaption';
import { describeFieldError } from '../../helpers/errors/describeError';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { handleFormSchema } from '../../hooks/auth/useSignInForms';
import { useFollowMutations } from '../../hooks/follows/useFollows';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function FollowPersonScreen() {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(handleFormSchema),
    defaultValues: { handle: '' },
  });
  const { follow } = useFollowMutations(error =>
    setError('handle', {
      message: hasErrorCode(error, 'not_found')
        ? 'No one has that handle. Check the spelling.'
        : describeFieldError(error, 'person_handle'),
    })
  );
  useDiscardGuard({
    isDirty: formState.isDirty,
    isSaved: follow.isSuccess,
    message: 'You won’t follow this person.',
  });

  const submitForm = () =>
    void handleSubmit(({ handle }) =>
      follow.mutate({ target_type: 'person', person_handle: handle })
    )();

  return (
    <AccountScreen title="Follow a person" isModal>
      <FormLayout
        actions={
          <Button
            label="Follow"
            isLoading={follow.isPending}
            onPress={submitForm}
          />
        }
      >
        <ListCaption text="Type their exact handle, as you saw it on a truck, a flyer or a post." />
        <HandleField control={control} onSubmit={submitForm} />
      </FormLayout>
    </AccountScreen>
  );
}
