// Navigates to a notification's target, and reads the open target from the root stack.

import { useNavigation, type NavigationState } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { StackRoutes } from '../../navigation/types';
import type { PressTarget } from '../../services/deviceServices';

/** The id of the post or question that the root stack's top screen shows. */
export function getOpenTargetId({
  routes,
  index,
}: NavigationState): string | undefined {
  const params: { postId?: string; questionId?: string } =
    routes[index]?.params ?? {};
  return params.postId ?? params.questionId;
}

/** Call it from a screen of the root stack, not from a tab. */
export function useNotificationTarget() {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();

  return useMemo(() => {
    function isTargetOpen(targetId: string): boolean {
      return getOpenTargetId(navigation.getState()) === targetId;
    }

    // Uses push(): navigate() would replace an open thread and its unsent answer.
    function openTarget({
      target_type,
      target_id,
      answer_id,
    }: PressTarget): void {
      if (target_type === 'notification_list')
        navigation.navigate('Notifications');
      else if (target_type === 'moderation_queue')
        navigation.navigate('ModerationQueue');
      else if (isTargetOpen(target_id)) return;
      else if (target_type === 'post')
        navigation.push('PostDetail', { postId: target_id });
      else
        navigation.push('PulseThread', {
          questionId: target_id,
          answerId: answer_id ?? undefined,
        });
    }

    return { isTargetOpen, openTarget };
  }, [navigation]);
}
