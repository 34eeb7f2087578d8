// Opens the post or thread that a notification is about.

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes } from '../../navigation/types';
import type { PressTarget } from '../../services/deviceServices';

/** For screens of the root stack, not for tabs. */
export function useNotificationTarget() {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();

  function isTargetOpen({ target_id }: PressTarget): boolean {
    const { routes, index } = navigation.getState();
    return Object.values(routes[index]?.params ?? {}).includes(target_id);
  }

  // navigate() would replace another open thread, with the answer typed in it.
  function openTarget(target: PressTarget): void {
    if (isTargetOpen(target)) return;
    if (target.target_type === 'post')
      navigation.push('PostDetail', { postId: target.target_id });
    else navigation.push('PulseThread', { questionId: target.target_id });
  }

  return { isTargetOpen, openTarget };
}
