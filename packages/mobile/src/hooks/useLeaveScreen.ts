// Returns a function that calls goBack() only if the screen is still focused.

import { useNavigation } from '@react-navigation/native';

export function useLeaveScreen(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
