// The About screen: the contact address and credits for data and models.

import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shapes from 'lucide-react-native/icons/shapes';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { FeatureRow } from '../../components/common/FeatureRow';
import { Logo } from '../../components/common/Logo';
import { PageLayout } from '../../components/common/PageLayout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { ContactCard } from '../../components/settings/ContactCard';
import { FeatureSection } from '../../components/settings/FeatureSection';
import { SPACING } from '../../theme/metrics';

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <PageLayout>
        <View style={styles.brand}>
          <Logo size={72} />
          <AppText role="heading" variant="heading" style={styles.name}>
            Hereabouts
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.tagline}
          >
            What’s happening nearby, checked by people on the spot.
          </AppText>
        </View>
        <Section
          title="Contact"
          footnote="For questions, privacy requests, or a moderator’s decision you think is wrong."
        >
          <ContactCard />
        </Section>
        <FeatureSection title="Credits">
          <FeatureRow
            icon={Globe}
            title="Place names"
            description="Adapted from GeoNames (geonames.org), licensed under CC BY 4.0."
          />
          <FeatureRow
            icon={MapIcon}
            title="Maps"
            description="Google Maps. Map data © Google and its data providers."
          />
          <FeatureRow
            icon={ScanFace}
            title="Photo checks"
            description="NSFWJS, face-api (trained on WIDER FACE) and Human’s CenterNet (trained on COCO)."
          />
          <FeatureRow
            icon={Shapes}
            title="Icons"
            description="Lucide (lucide.dev), under the ISC License."
          />
        </FeatureSection>
      </PageLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.lg },
  name: { marginTop: SPACING.sm },
  tagline: { maxWidth: 260, textAlign: 'center' },
});
