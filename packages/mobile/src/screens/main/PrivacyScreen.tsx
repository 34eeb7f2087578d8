// What is stored and who sees it. Keep it in step with docs/trust-and-privacy.md.

import AtSign from 'lucide-react-native/icons/at-sign';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { StepIntro } from '../../components/auth/StepIntro';
import { FeatureRow } from '../../components/common/FeatureRow';
import { PageLayout } from '../../components/common/PageLayout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FeatureSection } from '../../components/settings/FeatureSection';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <PageLayout>
        <StepIntro
          icon={Lock}
          title="Nearby, not tracked"
          message="What Hereabouts keeps, and who can see it."
        />
        <FeatureSection title="Your location">
          <FeatureRow
            icon={LocateFixed}
            title="When you browse"
            description="Your position finds what’s nearby and isn’t stored. It’s read only while the app is open."
          />
          <FeatureRow
            icon={BadgeCheck}
            title="When you vote or answer"
            description="We keep only your distance, rounded up to 100 m, and show it to no one. An answer tells others you were within 1 km."
          />
          <FeatureRow
            icon={MapPin}
            title="When you post"
            description="We store the spot you pick, and everyone sees it. For safety alerts, lost pets and posts you mark sensitive, others see only an approximate area."
          />
          <FeatureRow
            icon={MessagesSquare}
            title="When you ask"
            description="Your question is placed within a few blocks. The exact spot isn’t stored."
          />
        </FeatureSection>
        <FeatureSection title="Your account">
          <FeatureRow
            icon={AtSign}
            tone="verified"
            title="What everyone sees"
            description="Your handle, posts, photos, questions and answers. They stay stored after they end."
          />
          <FeatureRow
            icon={EyeOff}
            tone="verified"
            title="What other users never see"
            description="Your e-mail address, how you voted, and what you follow, block or report. We store these, along with your notifications and a random ID for this installation."
          />
          <FeatureRow
            icon={Camera}
            tone="verified"
            title="Your photos"
            description="Hidden data such as location is removed, and each photo is checked for explicit content. Faces found in safety and lost-pet photos are blurred."
          />
        </FeatureSection>
        <FeatureSection title="Good to know">
          <FeatureRow
            icon={MapIcon}
            tone="unverified"
            title="Maps come from Google"
            description="Google learns which part of the map you look at, under its own privacy policy."
          />
          <FeatureRow
            icon={Smartphone}
            tone="unverified"
            title="On this phone"
            description="Your drafts and your last feed are saved here. Signing out removes them."
          />
          <FeatureRow
            icon={Trash}
            tone="unverified"
            title="You can leave any time"
            description="“Delete my data” in Settings hides your content at once and erases your account within 24 hours. Server backups can last longer."
          />
        </FeatureSection>
      </PageLayout>
    </Screen>
  );
}
