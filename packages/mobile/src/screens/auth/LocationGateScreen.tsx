// The first-launch screen: explains location use and requests the permission.

import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationNotice } from '../../components/area/LocationNotice';
import { GateIllustration } from '../../components/auth/GateIllustration';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { FeatureRow } from '../../components/common/FeatureRow';
import { Screen } from '../../components/common/Screen';
import { useLocation } from '../../context/LocationContext';
import { useLocateUser } from '../../hooks/area/useLocateUser';
import { SPACING } from '../../theme/metrics';

// Subtracted from the window height to size GateIllustration.
const TEXT_AND_BUTTONS_HEIGHT = 530;

export function LocationGateScreen() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { failure } = useLocation();
  const { locateUser, isLocating } = useLocateUser();
  const openPlaceSearch = () => navigation.navigate('PlaceSearch');

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <GateIllustration
          size={Math.min(330, Math.max(120, height - TEXT_AND_BUTTONS_HEIGHT))}
        />
        <AppText role="heading" variant="screenTitle">
          See what’s happening hereabouts
        </AppText>
        <FeatureRow
          icon={BadgeCheck}
          title="Checked by people nearby"
          description="Only people on the spot can confirm."
        />
        <FeatureRow
          icon={LocateFixed}
          title="Only while the app is open"
          description="We never follow you in the background."
        />
        <FeatureRow
          icon={Lock}
          title="Your position isn’t stored"
          description="It finds nearby posts, then it’s gone."
        />
      </ScrollView>
      <View
        style={[styles.actions, { paddingBottom: insets.bottom + SPACING.sm }]}
      >
        {failure ? (
          <>
            <LocationNotice />
            <Button label="Choose a place instead" onPress={openPlaceSearch} />
          </>
        ) : (
          <>
            <Button
              label="Use my location"
              isLoading={isLocating}
              onPress={locateUser}
            />
            <Button
              label="Choose a place instead"
              variant="text"
              size="small"
              onPress={openPlaceSearch}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 14,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  actions: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
});
