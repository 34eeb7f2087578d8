// The e-mail, code and handle steps of sign-in. Calls resumeAction when complete.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailStep } from '../../components/auth/EmailStep';
import { HandleStep } from '../../components/auth/HandleStep';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';

export function SignInScreen() {
  const navigation = useNavigation();
  const { user } = useSession();
  const { resumeAction } = useMemberAction();
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  const isMember = Boolean(user?.handle);

  const finishSignIn = useEffectEvent(() => {
    navigation.goBack();
    resumeAction();
  });
  useEffect(() => {
    if (isMember) finishSignIn();
  }, [isMember]);

  function renderStep() {
    if (isMember) return null;
    if (user) return <HandleStep />;
    if (isCodeSent)
      return (
        <CodeStep
          email={email}
          onChangeEmail={() => setProgress({ email, isCodeSent: false })}
        />
      );
    return (
      <EmailStep
        initialEmail={email}
        onCodeSent={address =>
          setProgress({ email: address, isCodeSent: true })
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" isModal />
      {renderStep()}
    </Screen>
  );
}
