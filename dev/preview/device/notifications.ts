// The local notification stand-in: a banner that reports its press.

import type { NotificationService } from '@hereabouts/mobile/src/services/deviceServices';
import type { NotificationTarget } from '@hereabouts/shared';
import { clearBanners, showBanner } from './banners';

const pressListeners = new Set<(target: NotificationTarget) => void>();

export const notificationService: NotificationService = {
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(true),

  showNotification({ id, title, body, target_type, target_id }) {
    function onPress() {
      pressListeners.forEach(listener => listener({ target_type, target_id }));
    }
    showBanner({ id, title, body, onPress });
    return Promise.resolve();
  },

  clearNotifications() {
    clearBanners();
    return Promise.resolve();
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
