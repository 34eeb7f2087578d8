// Asks for the device's position and centers the search area on it.

import { useMutation } from '@tanstack/react-query';
import { useRequestLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';

export function useLocateUser(onLocated?: () => void) {
  const requestLocation = useRequestLocation();
  const { centerOnDevice } = useSearchArea();
  const mutation = useMutation({ mutationFn: requestLocation });

  // mutate() skips its callbacks after unmount, so a late fix cannot replace a
  // manual area that was selected during the request.
  function locateUser() {
    mutation.mutate(undefined, {
      onSuccess({ fix }) {
        if (!fix) return;
        onLocated?.();
        centerOnDevice();
      },
    });
  }

  return { locateUser, isLocating: mutation.isPending };
}
