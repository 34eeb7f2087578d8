// Writes the demo accounts and their follows.

import type { Database } from '@hereabouts/server/db/database';
import type { FollowTarget } from '@hereabouts/shared';
import { subDays } from 'date-fns';
import { getDemoEmail, TEST_LOGINS } from '../../previewContract';
import { FOLLOWS, type DemoFollows } from './content/follows';
import {
  FAKE_HANDLES,
  NEIGHBOR_HANDLES,
  SPAMMER_HANDLE,
} from './content/users';
import { createDemoId } from './demoIds';

const ACCOUNT_AGE_DAYS = 200;
const NEW_ACCOUNT_AGE_DAYS = 2;
const NEW_HANDLES: string[] = [SPAMMER_HANDLE, ...FAKE_HANDLES];

/** Also undoes the suspension, ban or deletion of a demo account. */
export async function writeUsers(database: Database, now: Date): Promise<void> {
  const otherUsers = [...NEIGHBOR_HANDLES, ...NEW_HANDLES].map(handle => ({
    handle,
    role: 'member' as const,
  }));

  for (const { handle, role } of [...TEST_LOGINS, ...otherUsers]) {
    const row = {
      id: createDemoId(handle),
      email: getDemoEmail(handle),
      handle,
      role,
      suspended_until: null,
      banned_at: null,
      deletion_requested_at: null,
      created_at: subDays(
        now,
        NEW_HANDLES.includes(handle) ? NEW_ACCOUNT_AGE_DAYS : ACCOUNT_AGE_DAYS
      ),
    };
    await database
      .insertInto('users')
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
  }
}

function listTargets({ topics, people, places }: DemoFollows): FollowTarget[] {
  return [
    ...topics.map(topic => ({ target_type: 'topic' as const, topic })),
    ...places.map(place => ({ target_type: 'place' as const, ...place })),
    ...people.map(handle => ({
      target_type: 'person' as const,
      person_id: createDemoId(handle),
    })),
  ];
}

export async function writeFollows(
  database: Database,
  now: Date
): Promise<void> {
  const rows = FOLLOWS.flatMap(follows =>
    listTargets(follows).map(target => ({
      ...target,
      user_id: createDemoId(follows.follower),
      created_at: now,
    }))
  );
  await database
    .insertInto('follows')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
