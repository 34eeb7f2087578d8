// Displays server notifications and area alerts as local notifications.
// Deduplicates by post id, and groups the area alerts within BURST_DURATION_MS.

import type { AlertPost, UserNotification } from '@hereabouts/shared';
import { joinParts } from '../../helpers/format/formatText';
import { getAlertTitle } from '../../helpers/notifications/areaAlerts';
import { isNewPostNotification } from '../../helpers/notifications/notificationList';
import type { LocalNotification, NotificationService } from '../deviceServices';
import { createAlertedPosts } from '../storage/alertedPosts';

export interface NotificationPresenter {
  presentNotification: (notification: UserNotification) => Promise<void>;
  /** Displays the `posts` whose ids have not been alerted before. */
  presentAlerts: (posts: AlertPost[]) => Promise<void>;
}

interface PresenterOptions {
  userId: string | null;
  notifications: NotificationService;
  isTargetOpen: (targetId: string) => boolean;
  showWarning: (message: string) => void;
}

interface Burst {
  startTimeMs: number;
  firstPost: AlertPost;
  /** In reverse order of arrival. */
  posts: AlertPost[];
}

const BURST_DURATION_MS = 30_000;
const MAX_QUOTED_TITLE_COUNT = 2;

/** The id is constant within a burst, so each notification replaces the last. */
function toLocalNotification({ firstPost, posts }: Burst): LocalNotification {
  const { id, category } = firstPost;
  const body = joinParts(
    posts.slice(0, MAX_QUOTED_TITLE_COUNT).map(post => post.title)
  );
  if (posts.length === 1)
    return {
      id,
      title: getAlertTitle(firstPost),
      body,
      target_type: 'post',
      target_id: id,
    };

  const title =
    category === 'safety'
      ? `${posts.length} new safety alerts nearby`
      : `${posts.length} new posts nearby in topics you follow`;
  return { id, title, body, target_type: 'notification_list', target_id: id };
}

export function createNotificationPresenter({
  userId,
  notifications,
  isTargetOpen,
  showWarning,
}: PresenterOptions): NotificationPresenter {
  const alertedPosts = createAlertedPosts(userId);
  // Separate bursts, so that topic posts never replace a safety alert's text.
  const bursts: { safety?: Burst; topic?: Burst } = {};

  async function showNotification(
    notification: LocalNotification,
    isSafetyAlert: boolean
  ) {
    if (await notifications.hasPermission())
      await notifications.showNotification(notification);
    // Falls back to a toast: safety alerts are enabled before any permission prompt.
    else if (isSafetyAlert)
      showWarning(`${notification.title}: ${notification.body}`);
  }

  async function addToBurst(type: keyof typeof bursts, posts: AlertPost[]) {
    const [firstPost] = posts;
    if (!firstPost) return;

    const lastBurst = bursts[type];
    const isContinuation =
      lastBurst !== undefined &&
      Date.now() - lastBurst.startTimeMs < BURST_DURATION_MS;
    const burst = isContinuation
      ? { ...lastBurst, posts: [...posts, ...lastBurst.posts] }
      : { startTimeMs: Date.now(), firstPost, posts };
    bursts[type] = burst;
    await showNotification(
      { ...toLocalNotification(burst), isSilent: isContinuation },
      type === 'safety'
    );
  }

  return {
    async presentNotification(notification) {
      const isDuplicate =
        isNewPostNotification(notification) &&
        (await alertedPosts.recordPostIds([notification.target_id])).length ===
          0;
      if (!isDuplicate && !isTargetOpen(notification.target_id))
        await showNotification(
          notification,
          notification.kind === 'safety_alert'
        );
    },

    async presentAlerts(posts) {
      const newIds = await alertedPosts.recordPostIds(
        posts.map(post => post.id)
      );
      const newPosts = posts.filter(
        ({ id }) => newIds.includes(id) && !isTargetOpen(id)
      );
      await addToBurst(
        'topic',
        newPosts.filter(post => post.category !== 'safety')
      );
      await addToBurst(
        'safety',
        newPosts.filter(post => post.category === 'safety')
      );
    },
  };
}
