// Area alerts: safety posts and followed topics around the user, on any screen.

import type {
  AlertPost,
  AlertsResponse,
  Category,
  Position,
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
} from '../../helpers/notifications/areaAlerts';
import { fetchAlerts } from '../../services/api/notifications';
import { QUERY_KEYS } from '../../services/api/queryKeys';
import type { NotificationPresenter } from '../../services/notifications/notificationPresenter';
import { updateStoredAlerts } from '../../services/storage/storedAlerts';
import { getNow } from '../../services/stores/clock';
import { updateQueries } from '../../services/stores/updateQueries';
import { useFollows } from '../follows/useFollows';
import {
  POLLING_INTERVAL_MS,
  useRooms,
  useSocketEvent,
} from '../useLiveUpdates';

/** The device's position, or else the manual area; null during the first position read. */
export function useAlertCenter(): Position | null {
  const { center, fix, failure } = useLocation();
  const searchArea = useSearchArea();
  const { hasRequestedLocation } = usePreferences().preferences;
  if (fix) return center;
  return hasRequestedLocation && !failure ? null : searchArea.center;
}

/** GET /alerts for the search radius around `center`. Events add posts of any area. */
export function useAlertsQuery(center: Position | null) {
  const { radiusKm } = useSearchArea();
  const { isConnected } = useRealtime();
  const userId = useSession().user?.id;
  const area = center && { ...center, radius_km: radiusKm };
  const query = useQuery({
    queryKey: [QUERY_KEYS.alerts, userId, area],
    queryFn: area ? () => fetchAlerts(area) : skipToken,
    placeholderData: keepPreviousData,
    refetchInterval: !isConnected && POLLING_INTERVAL_MS,
  });
  useRooms(area ? query.data?.room_ids : [], () => void query.refetch());

  return { area, query };
}

function useFollowedTopics(): Category[] {
  const follows = useFollows().data ?? [];
  return follows.flatMap(follow =>
    follow.target_type === 'topic' ? [follow.topic] : []
  );
}

/** Applies post events to every cached GET /alerts. */
function useAlertPostEvents(followedTopics: Category[]): void {
  const queryClient = useQueryClient();

  function updatePosts(update: (posts: AlertPost[]) => AlertPost[]): void {
    updateQueries<AlertsResponse>(queryClient, [QUERY_KEYS.alerts], data => ({
      ...data,
      posts: update(data.posts),
    }));
  }
  function isCached(postId: string): boolean {
    return queryClient
      .getQueriesData<AlertsResponse>({ queryKey: [QUERY_KEYS.alerts] })
      .some(([, data]) => data?.posts.some(({ id }) => id === postId));
  }
  function replacePost(postId: string, replacements: AlertPost[]): void {
    if (isCached(postId))
      updatePosts(posts =>
        posts.flatMap(post => (post.id === postId ? replacements : post))
      );
  }

  useSocketEvent('post:created', post => {
    if (post.category === 'safety' || followedTopics.includes(post.category))
      updatePosts(posts => [post, ...posts.filter(({ id }) => id !== post.id)]);
  });
  useSocketEvent('post:updated', post => replacePost(post.id, [post]));
  useSocketEvent('post:state', event => {
    if ('id' in event) replacePost(event.id, [event]);
  });
  useSocketEvent('post:removed', event => replacePost(event.post_id, []));
}

/** Stores and presents each new alert. Mounted once, for all screens. */
export function useAreaAlerts(presenter: NotificationPresenter): void {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const { preferences } = usePreferences();
  const followedTopics = useFollowedTopics();
  const { area, query } = useAlertsQuery(useAlertCenter());
  useAlertPostEvents(followedTopics);

  const categories = user?.notify_follows ? [...followedTopics] : [];
  if (user?.notify_safety ?? preferences.hasSignedOutSafetyAlerts)
    categories.push('safety');

  const raiseAlerts = useEffectEvent((response: AlertsResponse) => {
    if (!area) return;
    const now = getNow();
    const matchingPosts = response.posts.filter(
      post =>
        categories.includes(post.category) &&
        isInArea(post, area) &&
        new Date(post.ends_at) > now &&
        post.state !== 'disputed' &&
        post.author.id !== user?.id
    );
    void presenter.presentAlerts(matchingPosts);
    void updateStoredAlerts(queryClient, user?.id ?? null, alerts =>
      reconcileAlerts(alerts, { area, response, matchingPosts, now })
    );
  });

  // An outdated response from the cache would make newer alerts look withdrawn.
  const response = query.isFetchedAfterMount ? query.data : undefined;
  const categoryList = categories.join();
  useEffect(() => {
    if (response) raiseAlerts(response);
  }, [response, categoryList]);
}
