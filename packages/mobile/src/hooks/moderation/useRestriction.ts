// Returns the signed-in user's ban or suspension, or null without one.

import { useSession } from '../../context/SessionContext';
import {
  describeRestriction,
  type Restriction,
} from '../../helpers/moderation/accountStatus';
import { useClock } from '../useClock';

export function useRestriction(): Restriction | null {
  const { user } = useSession();
  const clock = useClock();
  return user && describeRestriction(user, clock);
}
