// The state of the map's sheet: the posts of a tapped marker, or the post that the
// map was opened on, and whether the sheet is expanded.

import type { MapPin } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer } from 'react';
import { arePinsEqual } from '../../helpers/map/pinGroups';
import { selectLivePosts } from '../../services/stores/postLists';
import { usePostSelector } from '../post/usePostSelector';

interface Selection {
  postIds: string[];
  /** The post that the map was opened on. It shows also outside the search. */
  linkedPostId: string | null;
  isSheetExpanded: boolean;
}

type SelectionAction =
  | { type: 'clear' }
  | { type: 'selectPosts'; postIds: string[] }
  | { type: 'selectLinkedPost'; postId: string }
  | { type: 'changeSearch' }
  | { type: 'moveSheet'; isExpanded: boolean };

const NO_SELECTION: Selection = {
  postIds: [],
  linkedPostId: null,
  isSheetExpanded: false,
};

function reduceSelection(
  selection: Selection,
  action: SelectionAction
): Selection {
  switch (action.type) {
    case 'clear':
      return NO_SELECTION;
    case 'selectPosts':
      return { ...NO_SELECTION, postIds: action.postIds };
    case 'selectLinkedPost':
      return {
        ...NO_SELECTION,
        postIds: [action.postId],
        linkedPostId: action.postId,
      };
    case 'changeSearch':
      return { ...NO_SELECTION, isSheetExpanded: selection.isSheetExpanded };
    case 'moveSheet':
      return { ...selection, isSheetExpanded: action.isExpanded };
  }
}

export function useMapSelection(areaPins: MapPin[], searchId: string) {
  const [{ postIds, linkedPostId, isSheetExpanded }, dispatch] = useReducer(
    reduceSelection,
    NO_SELECTION
  );
  const [linkedPin] = usePostSelector<MapPin[]>(
    (state, now) =>
      linkedPostId
        ? selectLivePosts(state, now).filter(pin => pin.id === linkedPostId)
        : [],
    { isEqual: arePinsEqual, isEnabled: useIsFocused() }
  );

  const pins = useMemo(
    () =>
      linkedPin && !areaPins.some(pin => pin.id === linkedPin.id)
        ? [...areaPins, linkedPin]
        : areaPins,
    [areaPins, linkedPin]
  );

  // A post that leaves the map leaves the selection. The linked post stays, so
  // that its card can show that it is loading or removed.
  const selectedIds = useMemo(() => {
    const pinIds = new Set(pins.map(pin => pin.id));
    return new Set(postIds.filter(id => id === linkedPostId || pinIds.has(id)));
  }, [linkedPostId, pins, postIds]);

  useEffect(() => dispatch({ type: 'changeSearch' }), [searchId]);

  const hasNoList = selectedIds.size === 1 || pins.length === 0;
  useEffect(() => {
    if (isSheetExpanded && hasNoList)
      dispatch({ type: 'moveSheet', isExpanded: false });
  }, [hasNoList, isSheetExpanded]);

  return {
    /** `areaPins` and `linkedPin`. */
    pins,
    linkedPin,
    selectedIds,
    isSheetExpanded: isSheetExpanded && !hasNoList,
    dispatch,
  };
}
