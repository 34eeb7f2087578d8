// The local notification stand-in: a banner that reports its press.

import type {
  NotificationService,
  PressTarget,
} from '@hereabouts/mobile/src/services/deviceServices';
import { clearBanners, showBanner } from './banners';

const pressListeners = new Set<(target: PressTarget) => void>();

export const notificationService: NotificationService = {
  hasPermission: () => Promise.resolve(true),
  requestPermission: () => Promise.resolve(true),

  showNotification({ id, title, body, ...target }) {
    function onPress() {
      pressListeners.forEach(listener => listener(target));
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
