// Persists the area alerts that the Notifications screen lists. The server has no copy.

import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { StoredAlert } from '../../helpers/notifications/areaAlerts';
import { QUERY_KEYS } from '../api/queryKeys';
import { createAccountValue } from './storedValue';

function createStoredAlerts(userId: string | null) {
  return createAccountValue<StoredAlert[]>(userId, 'area-alerts');
}

/** Defaults to the signed-out alerts, so that sign-in keeps their `is_read`. */
async function loadAlerts(userId: string | null): Promise<StoredAlert[]> {
  return (
    (await createStoredAlerts(userId).load()) ??
    (await createStoredAlerts(null).load()) ??
    []
  );
}

export function createStoredAlertsOptions(userId: string | null) {
  return queryOptions({
    queryKey: [QUERY_KEYS.storedAlerts, userId],
    queryFn: () => loadAlerts(userId),
    staleTime: 'static',
    networkMode: 'always',
  });
}

export async function updateStoredAlerts(
  queryClient: QueryClient,
  userId: string | null,
  updateAlerts: (alerts: StoredAlert[]) => StoredAlert[]
): Promise<void> {
  const options = createStoredAlertsOptions(userId);
  const previousAlerts = await queryClient.query(options);
  const alerts = queryClient.setQueryData(options.queryKey, (current = []) =>
    updateAlerts(current)
  );
  if (alerts && alerts !== previousAlerts)
    await createStoredAlerts(userId).save(alerts);
}
