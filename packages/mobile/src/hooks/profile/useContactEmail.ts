// The address at which the server's operator can be reached.

import { useQuery } from '@tanstack/react-query';
import { fetchContactEmail } from '../../services/api/profile';
import { QUERY_KEYS } from '../../services/api/queryKeys';

export function useContactEmail() {
  return useQuery({ queryKey: [QUERY_KEYS.about], queryFn: fetchContactEmail });
}
