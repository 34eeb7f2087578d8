// The second step of sign-in: the one-time code form.

import { removeEmailTag, SIGN_IN_CODE_LENGTH } from '@hereabouts/shared';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { StyleSheet, View } from 'react-native';
import { useCodeForm } from '../../hooks/auth/useSignInForms';
import { Button } from '../common/Button';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { StepIntro } from './StepIntro';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { control, isSubmitting, submitForm, isResending, resendCode } =
    useCodeForm(email);

  return (
    <FormLayout
      actions={
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <StepIntro
        icon={MailCheck}
        title="Check your e-mail"
        message={`We sent a ${SIGN_IN_CODE_LENGTH}-digit code to ${removeEmailTag(email)}.`}
      />
      <TextField
        control={control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        onSubmitEditing={submitForm}
        style={styles.code}
      />
      <View style={styles.links}>
        <Button
          label="Send a new code"
          variant="text"
          size="small"
          isLoading={isResending}
          onPress={resendCode}
        />
        <Button
          label="Change address"
          variant="text"
          size="small"
          onPress={onChangeEmail}
        />
      </View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 26,
    fontWeight: '600',
    letterSpacing: 8,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
