// The Follow a place screen: PlaceOriginPicker, then PlaceForm.

import { AccountScreen } from '../../components/common/AccountScreen';
import { PlaceForm } from '../../components/follows/PlaceForm';
import { PlaceOriginPicker } from '../../components/follows/PlaceOriginPicker';
import { usePlaceForm } from '../../hooks/follows/usePlaceForm';

export function FollowPlaceScreen() {
  const form = usePlaceForm();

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
