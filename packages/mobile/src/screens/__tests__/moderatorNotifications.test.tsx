import { screen } from '@testing-library/react-native';
import {
  mockNotifications,
  pressNotification,
} from '../../__tests__/support/alerts';
import { createUser } from '../../__tests__/support/factories';
import { createNotification } from '../../__tests__/support/profile';
import { api, listRequests, renderApp } from '../../__tests__/support/testApp';

const notification = createNotification({
  kind: 'content_hidden',
  target_type: 'moderation_queue',
});

describe('pressing a content_hidden notification', () => {
  beforeEach(async () => {
    mockNotifications([notification, createNotification()]);
    api.onGet('/moderation/queue').reply(200, { items: [], next_cursor: null });
    await renderApp({ user: createUser({ role: 'moderator' }) });
    await pressNotification(notification);
  });

  it('opens the moderation queue', () => {
    expect(
      screen.getByRole('heading', { name: 'Moderation queue' })
    ).toBeOnTheScreen();
  });

  it('marks only the notifications of the queue read', () => {
    expect(
      listRequests('post', '/me/notifications/read').map(({ body }) => body)
    ).toEqual([{ target_type: 'moderation_queue' }]);
  });
});
