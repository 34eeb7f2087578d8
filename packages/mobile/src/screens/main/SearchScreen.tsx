// The feed's search: running and upcoming posts in the radius, and towns.

import { POST_QUERY_LENGTH } from '@hereabouts/shared';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AreaOptions } from '../../components/area/AreaOptions';
import { RadiusChip } from '../../components/area/RadiusChip';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { SearchResults } from '../../components/feed/SearchResults';
import { useSearchText } from '../../hooks/area/usePlaces';
import { SPACING } from '../../theme/metrics';

export function SearchScreen() {
  const [text, setText] = useState('');
  const searchText = useSearchText(text);

  return (
    <Screen>
      <ScreenHeader
        title="Search"
        trailing={
          <View style={styles.radius}>
            <RadiusChip />
          </View>
        }
      />
      <SearchField
        label="Posts and places"
        maxLength={POST_QUERY_LENGTH.max}
        text={text}
        onChange={setText}
      />
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.options}
        >
          <AreaOptions />
          <EmptyState
            icon={Search}
            title="Find anything nearby"
            message="Try “tacos”, “yard sale” or a pet’s name. Type a town to look around there."
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  radius: { marginRight: SPACING.sm },
  options: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
});
