// Account deletion without a session, for the /delete-account page.

import type { SessionRequest } from '@hereabouts/shared';
import { redeemSignInCode } from '../auth/signInCodes';
import type { Dependencies } from '../dependencies';
import { freezeAccount } from './deletion';
import { findUserByEmail } from './registration';

/** Resolves with false if `credentials` are valid and their address has no account. */
export async function freezeAccountByCode(
  dependencies: Dependencies,
  credentials: SessionRequest,
  ip: string | undefined
): Promise<boolean> {
  await redeemSignInCode(dependencies, credentials, ip);

  const user = await findUserByEmail(dependencies.database, credentials.email);
  if (!user) return false;
  if (!user.deletion_requested_at) await freezeAccount(dependencies, user.id);
  return true;
}
