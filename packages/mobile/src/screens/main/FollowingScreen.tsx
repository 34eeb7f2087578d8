// The three lists of follows: topics, places and people.

import type { Follow } from '@hereabouts/shared';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AccountScreen } from '../../components/common/AccountScreen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { PersonList } from '../../components/follows/PersonList';
import { PlaceList } from '../../components/follows/PlaceList';
import { TopicList } from '../../components/follows/TopicList';
import { SPACING } from '../../theme/metrics';

const LIST_OPTIONS = [
  { value: 'topic', label: 'Topics' },
  { value: 'place', label: 'Places' },
  { value: 'person', label: 'People' },
] as const;

export function FollowingScreen() {
  const [targetType, setTargetType] = useState<Follow['target_type']>('topic');

  return (
    <AccountScreen title="Following">
      <SegmentedControl
        options={LIST_OPTIONS}
        selectedValue={targetType}
        onChange={setTargetType}
        style={styles.tabs}
      />
      {targetType === 'topic' && <TopicList />}
      {targetType === 'place' && <PlaceList />}
      {targetType === 'person' && <PersonList />}
    </AccountScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
