// The Follow a place screen: PlaceOriginPicker, then PlaceForm.

import { AccountScreen } from '../../components/common/AccountScreen';
import { PlaceForm } from '../../components/follows/PlaceForm';
import { PlaceOriginPicker } from '../../components/follows/PlaceOriginPicker';
import { usePlaceForm } from '../../hooks/follows/usePlaceForm';
import type { StackScreenProps } from '../../navigation/types';

export function FollowPlaceScreen({ route }: StackScreenProps<'FollowPlace'>) {
  const form = usePlaceForm(route.params);

  return (
    <AccountScreen title="Follow a place" isModal>
      {form.position ? (
        <PlaceForm form={form} position={form.position} />
      ) : (
        <PlaceOriginPicker onSelect={form.selectOrigin} />
      )}
    </AccountScreen>
  );
}
