// City pulse: where neighbors have posted in the last 24 hours.

import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MissingArea } from '../../components/area/MissingArea';
import { CityMap } from '../../components/city/CityMap';
import { CitySummary } from '../../components/city/CitySummary';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { QueryFallback } from '../../components/common/QueryFallback';
import { RoundButton } from '../../components/common/RoundButton';
import { Skeleton } from '../../components/common/Skeleton';
import { StaleDataNotice } from '../../components/common/StaleDataNotice';
import { TopShade } from '../../components/common/TopShade';
import { useSearchArea } from '../../context/SearchAreaContext';
import { useAreaName } from '../../hooks/area/usePlaces';
import { useCity, useOpenCellFeed } from '../../hooks/city/useCity';
import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';

export function CityScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { center, isManual, placeName } = useSearchArea();
  const areaName = useAreaName() ?? 'Your city';
  const query = useCity();
  const openCellFeed = useOpenCellFeed();
  const city = query.data;
  const cityName =
    city && !placeName ? (city.place?.name ?? 'Far from any town') : areaName;
  const skeleton = <Skeleton cardCount={1} />;

  function renderPanelContent() {
    if (!center) return <MissingArea skeleton={skeleton} />;
    if (!city) return <QueryFallback query={query} skeleton={skeleton} />;
    return (
      <>
        <StaleDataNotice query={query} />
        <CitySummary city={city} onCellPress={openCellFeed} />
      </>
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {center && (
          <CityMap
            center={center}
            cells={city?.cells ?? []}
            pulses={city?.pulses ?? []}
            cityKey={JSON.stringify([city?.place, isManual && center])}
            onCellPress={openCellFeed}
          />
        )}
        <TopShade color="background" opacity={1} height={insets.top + 130} />
        <View style={[styles.header, { marginTop: insets.top }]}>
          <View style={styles.titles}>
            <AppText variant="meta" isCompact>
              City pulse · last 24 hours
            </AppText>
            <AppText
              role="heading"
              variant="screenTitle"
              isCompact
              adjustsFontSizeToFit
            >
              {cityName}
            </AppText>
          </View>
          <RoundButton
            icon={Search}
            variant="floating"
            accessibilityLabel="Search for a place"
            onPress={() => navigation.navigate('PlaceSearch')}
          />
        </View>
      </View>
      <Card style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.panelContent}
        >
          {renderPanelContent()}
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
  panel: {
    maxHeight: '75%',
    marginTop: -RADII.sheet,
    padding: 0,
    borderRadius: RADII.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    boxShadow: SHADOWS.floating,
  },
  panelContent: { gap: SPACING.md, padding: SPACING.lg },
});
