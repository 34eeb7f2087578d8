// Asks for the device's position and centres the search area on it.

import { useMutation } from '@tanstack/react-query';
import { useRequestLocation } from '../../context/LocationContext';
import { useSearchArea } from '../../context/SearchAreaContext';

export function useLocateUser(onLocated?: () => void) {
  const requestLocation = useRequestLocation();
  const { centerOnDevice } = useSearchArea();
  const mutation = useMutation({ mutationFn: requestLocation });

  // A callback of mutate() is skipped once the component has unmounted, so a
  // late fix cannot replace a place that the user has chosen meanwhile.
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
