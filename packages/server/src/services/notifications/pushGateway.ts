// Delivers notifications without a push vendor: each is stored, then sent to
// the user's open sockets.

import type { DevicePlatform } from '@hereabouts/shared';
import type { Row } from '../../db/tables';
import type { Dependencies } from '../dependencies';
import { getUserRoomId } from '../events/rooms';
import { toNotification } from './notifications';

type PushPayload = Pick<
  Row<'notifications'>,
  | 'kind'
  | 'title'
  | 'body'
  | 'target_type'
  | 'target_id'
  | 'post_id'
  | 'answer_id'
>;

export interface PushGateway {
  registerToken(
    token: string,
    platform: DevicePlatform,
    userId: string
  ): Promise<void>;
  /** Delivers once per user and event, however often a job repeats the call. */
  send(userId: string, payload: PushPayload): Promise<void>;
}

export function createSocketPushGateway({
  clock,
  database,
  events,
}: Pick<Dependencies, 'clock' | 'database' | 'events'>): PushGateway {
  return {
    async registerToken(token, platform, userId) {
      const registration = {
        user_id: userId,
        platform,
        updated_at: clock.getNow(),
      };
      await database
        .insertInto('device_tokens')
        .values({ token, ...registration })
        .onConflict(conflict =>
          conflict.column('token').doUpdateSet(registration)
        )
        .execute();
    },

    async send(userId, payload) {
      const row = await database
        .insertInto('notifications')
        .values({ ...payload, user_id: userId, created_at: clock.getNow() })
        .onConflict(conflict => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (row)
        events.publish(
          { roomId: getUserRoomId(userId) },
          'notification:created',
          toNotification(row)
        );
    },
  };
}
