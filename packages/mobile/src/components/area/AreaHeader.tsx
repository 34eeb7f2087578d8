// The header of a tab that lists the search area: its name, radius and search.

import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useAreaName } from '../../hooks/area/usePlaces';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconLabel } from '../common/IconLabel';
import { RoundButton } from '../common/RoundButton';
import { Touchable } from '../common/Touchable';
import { RadiusChip } from './RadiusChip';

interface AreaHeaderProps {
  /** The default is the area's name. */
  title?: string;
  /** The screen that the magnifier opens. */
  searchRouteName?: keyof typeof SEARCH_LABELS;
}

const SEARCH_LABELS = {
  PlaceSearch: 'Search for a place',
  Search: 'Search posts and places',
};

export function AreaHeader({
  title,
  searchRouteName = 'PlaceSearch',
}: AreaHeaderProps) {
  const navigation = useNavigation();
  const { isManual } = useSearchArea();
  const areaName = useAreaName();

  return (
    <View style={styles.header}>
      <Touchable
        accessibilityHint="Changes the area"
        onPress={() => navigation.navigate('PlaceSearch')}
        style={styles.titles}
      >
        <View style={styles.source}>
          {isManual ? (
            <Badge label="Manual area" icon={MapPin} tone="warning" />
          ) : (
            <IconLabel icon={LocateFixed} label="Near you" isCompact />
          )}
        </View>
        <AppText variant="screenTitle" isCompact adjustsFontSizeToFit>
          {title ?? areaName ?? 'Hereabouts'}
        </AppText>
      </Touchable>
      <RadiusChip />
      <RoundButton
        icon={Search}
        accessibilityLabel={SEARCH_LABELS[searchRouteName]}
        onPress={() => navigation.navigate(searchRouteName)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  source: {
    minHeight: 24,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
});
