// The sheet's empty state. It is compact, so that most of the map stays visible.

import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { POST_KINDS } from '../../../config/postKinds';
import { useFeedFilters } from '../../../context/FeedFilterContext';
import { useDistanceFormat } from '../../../context/PreferencesContext';
import { useSearchArea } from '../../../context/SearchAreaContext';
import { useOpenCompose } from '../../../hooks/post/useOpenCompose';
import { SPACING } from '../../../theme/metrics';
import { WidenRadiusButton } from '../../area/WidenRadiusButton';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';

export function EmptyMap() {
  const { radiusKm } = useSearchArea();
  const { formatRadius } = useDistanceFormat();
  const { filters, updateFilters } = useFeedFilters();
  const { tab, category, isFollowedOnly } = filters;
  const openCompose = useOpenCompose();
  const radius = formatRadius(radiusKm * 1_000);

  function getTitle() {
    const scope = `${tab === 'now' ? '' : `for ${tab} `}within ${radius}`;
    if (isFollowedOnly) return `Nothing you follow ${scope}`;
    if (category) return `No ${POST_KINDS[category].pluralLabel} ${scope}`;
    return `Nothing posted ${scope} yet`;
  }

  return (
    <>
      <AppText role="heading" variant="cardTitle">
        {getTitle()}
      </AppText>
      <AppText variant="secondary" color="secondaryText" style={styles.message}>
        Move the map to search somewhere else.
      </AppText>
      <View style={styles.actions}>
        {category || isFollowedOnly ? (
          <Button
            label="Show all"
            size="small"
            onPress={() =>
              updateFilters({ category: null, isFollowedOnly: false })
            }
          />
        ) : (
          <Button label="Post" icon={Plus} size="small" onPress={openCompose} />
        )}
        <WidenRadiusButton />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
