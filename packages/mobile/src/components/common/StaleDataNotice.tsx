// Says that the content under it is not current: offline, or a refetch failed.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../context/useAppStatus';
import { Notice } from './Notice';

interface StaleDataNoticeProps {
  query: {
    isError: boolean;
    isFetchNextPageError?: boolean;
    refetch: () => Promise<unknown>;
  };
  style?: StyleProp<ViewStyle>;
}

export function StaleDataNotice({ query, style }: StaleDataNoticeProps) {
  const isOnline = useIsOnline();

  if (!isOnline)
    return (
      <Notice
        icon={WifiOff}
        message="Offline, showing last update"
        style={style}
      />
    );
  if (!query.isError || query.isFetchNextPageError) return null;
  return (
    <Notice
      icon={CircleAlert}
      message="Couldn’t refresh, showing last update"
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
