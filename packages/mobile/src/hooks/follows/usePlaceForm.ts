// The form for a followed place: its position, name and radius.

import { placeTargetSchema, type Position } from '@hereabouts/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDiscardGuard } from '../useDiscardGuard';
import { useFollowMutations } from './useFollows';

const DEFAULT_RADIUS_M = 1_000;

const placeFormSchema = placeTargetSchema.pick({
  place_name: true,
  place_radius_m: true,
});

export interface InitialPlace {
  position: Position;
  name: string;
  radiusM: number;
}

export function usePlaceForm(initialPlace?: InitialPlace) {
  const { follow } = useFollowMutations();
  const [position, setPosition] = useState(initialPlace?.position ?? null);
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: {
      place_name: initialPlace?.name ?? '',
      place_radius_m: initialPlace?.radiusM ?? DEFAULT_RADIUS_M,
    },
  });

  useDiscardGuard({
    isDirty: Object.keys(formState.dirtyFields).length > 0,
    isSaved: follow.isSuccess,
    message: 'You won’t follow this place.',
  });

  /** Suggests `name`, unless the user has typed one. */
  function selectOrigin({ lat, lng }: Position, name: string) {
    setPosition({ lat, lng });
    reset(
      { place_name: name, place_radius_m: DEFAULT_RADIUS_M },
      { keepDirtyValues: true }
    );
  }

  const submitForm = handleSubmit(values => {
    if (position)
      follow.mutate({
        ...values,
        target_type: 'place',
        place_lat: position.lat,
        place_lng: position.lng,
      });
  });

  return {
    control,
    /** Null while the user is choosing where to start. */
    position,
    setPosition,
    selectOrigin,
    isSubmitting: follow.isPending,
    submitForm: () => void submitForm(),
  };
}

export type PlaceFormState = ReturnType<typeof usePlaceForm>;
