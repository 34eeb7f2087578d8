// Operator command: sets a user's role to moderator or member.

import { handleSchema, roleSchema } from '@hereabouts/shared';
import { z } from 'zod';
import { parseDatabaseUrl } from '../config/config';
import { runEntryPoint, StartupError } from '../config/StartupError';
import { withDatabase } from '../db/database';
import { setUserRole } from '../services/accounts/users';

await runEntryPoint(async () => {
  const args = z
    .tuple([handleSchema, roleSchema])
    .safeParse(process.argv.slice(2));
  if (!args.success)
    throw new StartupError(
      'Usage: npm run set-role -- HANDLE moderator|member'
    );
  const [handle, role] = args.data;

  const isUpdated = await withDatabase(
    parseDatabaseUrl(process.env),
    database => setUserRole(database, handle, role)
  );
  if (!isUpdated) throw new StartupError(`No user has the handle ${handle}.`);
  console.log(`${handle} is now a ${role}.`);
});
