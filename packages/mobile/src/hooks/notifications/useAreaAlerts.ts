// Hooks that query, display and store area alerts for safety posts and followed topics.

import {
  getTabWindow,
  isInTabWindow,
  type Category,
  type FeedTab,
  type Position,
} from '@hereabouts/shared';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useLocation } from '../../context/LocationContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useRealtime } from '../../context/RealtimeContext';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useSession } from '../../context/SessionContext';
import {
  isInArea,
  reconcileAlerts,
  type AlertList,
} from '../../helpers/notifications/areaAlerts';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import {
  loadAlertList,
  selectAlertPosts,
  selectWithdrawnAlertIds,
} from '../../services/notifications/alertPosts';
import type { NotificationPresenter } from '../../services/notifications/notificationPresenter';
import {
  createStoredAlertsOptions,
  updateStoredAlerts,
} from '../../services/storage/storedAlerts';
import { getNow } from '../../services/stores/clock';
import { updateQueries } from '../../services/stores/updateQueries';
import { useFollows } from '../follows/useFollows';
import { usePostSelector } from '../post/usePostSelector';
import {
  POLLING_INTERVAL_MS,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

/** Returns the device position or else the manual area; null until the first read settles. */
export function useAlertCenter(): Position | null {
  const { center, fix, failure } = useLocation();
  const searchArea = useSearchArea();
  const { hasRequestedLocation } = usePreferences().preferences;
  if (fix) return center;
  return hasRequestedLocation && !failure ? null : searchArea.center;
}

/** Queries the AlertList around `center`. post:created adds ids from any area. */
function useAlertsQuery(center: Position | null) {
  const { radiusKm } = useSearchArea();
  const { isConnected } = useRealtime();
  const userId = useSession().user?.id;
  const area = center && { ...center, radius_km: radiusKm };
  const query = useQuery({
    queryKey: [QUERY_KEYS.alerts, userId, area],
    queryFn: area ? () => loadAlertList(area) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: !isConnected && POLLING_INTERVAL_MS,
  });
  useRooms(area ? query.data?.roomIds : [], () => void query.refetch());

  return { area, query };
}

/** Counts the safety posts of `tab` in the search area. */
export function useSafetyPostCount(tab: FeedTab) {
  const { area, query } = useAlertsQuery(useSearchArea().center);
  const postCount = usePostSelector((state, now) => {
    if (!area) return 0;
    const tabWindow = getTabWindow(tab, now);
    return selectAlertPosts(state, query.data?.postIds).filter(
      post =>
        post.category === 'safety' &&
        isInArea(post, area) &&
        isInTabWindow(post, tabWindow)
    ).length;
  });
  return {
    postCount,
    isTruncated: query.data?.truncatedCategories.includes('safety') ?? false,
  };
}

function useFollowedTopics(): Category[] {
  const follows = useFollows().data ?? [];
  return follows.flatMap(follow =>
    follow.target_type === 'topic' ? [follow.topic] : []
  );
}

/** Deletes a stored alert as soon as the post store reports its post as withdrawn. */
function useWithdrawnAlertRemoval(userId: string | null): void {
  const queryClient = useQueryClient();
  const storedAlerts = useQuery(createStoredAlertsOptions(userId)).data ?? [];
  const withdrawnIds = usePostSelector((state, now) =>
    selectWithdrawnAlertIds(state, storedAlerts, now)
  );
  useEffect(() => {
    if (withdrawnIds.length > 0)
      void updateStoredAlerts(queryClient, userId, alerts =>
        alerts.filter(alert => !withdrawnIds.includes(alert.id))
      );
  }, [queryClient, userId, withdrawnIds]);
}

/** Stores and displays each new alert. Mount it once. */
export function useAreaAlerts(presenter: NotificationPresenter): void {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const userId = user?.id ?? null;
  const { preferences } = usePreferences();
  const followedTopics = useFollowedTopics();
  const { area, query } = useAlertsQuery(useAlertCenter());
  useWithdrawnAlertRemoval(userId);

  useSocketEvent('post:created', ({ id, category }) => {
    if (category === 'safety' || followedTopics.includes(category))
      updateQueries<AlertList>(queryClient, [QUERY_KEYS.alerts], list => ({
        ...list,
        postIds: [...new Set([id, ...list.postIds])],
      }));
  });

  const categories = user?.notify_follows ? [...followedTopics] : [];
  if (user?.notify_safety ?? preferences.hasSignedOutSafetyAlerts)
    categories.push('safety');

  // A stale cached list would omit newer alerts, and reconcileAlerts would drop them.
  const list = query.isFetchedAfterMount ? query.data : undefined;
  const matchingPosts = usePostSelector((state, now) =>
    selectAlertPosts(state, list?.postIds).filter(
      post =>
        categories.includes(post.category) &&
        area !== null &&
        isInArea(post, area) &&
        new Date(post.ends_at) > now &&
        post.state !== 'disputed' &&
        post.author_id !== userId
    )
  );

  const raiseAlerts = useEffectEvent(() => {
    if (!area || !list) return;
    void presenter.presentAlerts(matchingPosts);
    void updateStoredAlerts(queryClient, userId, alerts =>
      reconcileAlerts(alerts, { area, list, matchingPosts, now: getNow() })
    );
  });
  useEffect(() => raiseAlerts(), [list, matchingPosts]);
}
