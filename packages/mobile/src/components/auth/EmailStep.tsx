// The first step of sign-in: the e-mail address form.

import Mail from 'lucide-react-native/icons/mail';
import { useEmailForm } from '../../hooks/auth/useSignInForms';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { StepIntro } from './StepIntro';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { control, mayHaveCode, skipRequest, isSubmitting, submitForm } =
    useEmailForm(initialEmail, onCodeSent);

  return (
    <FormLayout
      actions={
        <Button
          label="Send code"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepIntro
        icon={Mail}
        title="Join your neighbors"
        message="Sign in to post, confirm and ask. We’ll e-mail you a code, so there’s no password."
      />
      <TextField
        control={control}
        name="email"
        label="E-mail address"
        hint="Never shown to anyone."
        placeholder="name@example.org"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {mayHaveCode && (
        <Button
          label="I already have a code"
          variant="text"
          size="small"
          onPress={skipRequest}
        />
      )}
    </FormLayout>
  );
}
