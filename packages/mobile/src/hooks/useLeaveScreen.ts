// Goes back after a request, unless the user has already left the screen.

import { useNavigation } from '@react-navigation/native';

export function useLeaveScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
