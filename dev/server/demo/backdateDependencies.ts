// Lets the real notification services run as if at an earlier time.

import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { createSocketPushGateway } from '@hereabouts/server/services/notifications/pushGateway';

export function backdateDependencies(
  dependencies: Dependencies,
  time: Date
): Dependencies {
  const backdated = { ...dependencies, clock: { getNow: () => time } };
  return { ...backdated, pushGateway: createSocketPushGateway(backdated) };
}
