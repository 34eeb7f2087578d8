// Opens Compose, after sign-in if need be.

import { useNavigation } from '@react-navigation/native';
import { useMemberAction } from '../../context/MemberActionContext';

export function useOpenCompose(): () => void {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();

  return () => runAsMember(() => navigation.navigate('Compose'));
}
