// The last step of a first sign-in: the handle form and the guidelines notice.

import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useHandleForm } from '../../hooks/auth/useSignInForms';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { Notice } from '../common/Notice';
import { HandleField } from './HandleField';
import { StepIntro } from './StepIntro';

export function HandleStep() {
  const navigation = useNavigation();
  const { control, isSubmitting, submitForm } = useHandleForm();

  return (
    <FormLayout
      actions={
        <Button
          label="Continue"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepIntro
        icon={AtSign}
        title="Pick a handle"
        message="It appears on your posts and answers. It doesn’t have to be your name."
      />
      <HandleField control={control} onSubmit={submitForm} />
      <Notice
        icon={HeartHandshake}
        tone="primary"
        message="By picking a handle, you accept the community guidelines."
        action={{
          label: 'Read them',
          onPress: () => navigation.navigate('Guidelines'),
        }}
      />
    </FormLayout>
  );
}
