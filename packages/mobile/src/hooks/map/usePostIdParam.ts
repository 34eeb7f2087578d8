// Consumes the Map route's `postId`, so that the same post can be opened again.

import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabScreenProps } from '../../navigation/types';

type MapScreenProps = TabScreenProps<'Map'>;

export function usePostIdParam(onPostId: (postId: string) => void): void {
  const navigation = useNavigation<MapScreenProps['navigation']>();
  const postId = useRoute<MapScreenProps['route']>().params?.postId;
  const handlePostId = useEffectEvent(onPostId);

  useEffect(() => {
    if (!postId) return;
    handlePostId(postId);
    navigation.setParams({ postId: undefined });
  }, [navigation, postId]);
}
