// A Notice for stale data: offline, after a refetch error, or restored from storage.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../../context/useAppStatus';
import { formatAge } from '../../helpers/format/formatTime';
import { useClock } from '../../hooks/useClock';
import { Notice } from './Notice';

interface StaleDataNoticeProps {
  query: {
    isError: boolean;
    isFetchNextPageError?: boolean;
    refetch: () => Promise<unknown>;
  };
  /** The time of the saved content's last update. Null if the content is current. */
  savedAtMs?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function StaleDataNotice({
  query,
  savedAtMs = null,
  style,
}: StaleDataNoticeProps) {
  const isOnline = useIsOnline();
  const clock = useClock();
  const detail =
    savedAtMs === null
      ? undefined
      : `Saved ${formatAge(new Date(savedAtMs).toISOString(), clock)}`;

  if (!isOnline)
    return (
      <Notice
        icon={WifiOff}
        message="Offline, showing last update"
        detail={detail}
        style={style}
      />
    );
  if (query.isError && !query.isFetchNextPageError)
    return (
      <Notice
        icon={CircleAlert}
        message="Couldn’t refresh, showing last update"
        detail={detail}
        action={{ label: 'Retry', onPress: () => void query.refetch() }}
        style={style}
      />
    );
  if (savedAtMs === null) return null;
  return (
    <Notice
      icon={Clock}
      message="Showing last update"
      detail={detail}
      style={style}
    />
  );
}
