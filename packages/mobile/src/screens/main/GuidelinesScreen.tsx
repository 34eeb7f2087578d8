// The community guidelines, which a user accepts by picking a handle.

import { SUSPENSION_DAYS } from '@hereabouts/shared';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Lock from 'lucide-react-native/icons/lock';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StepIntro } from '../../components/auth/StepIntro';
import { FeatureRow } from '../../components/common/FeatureRow';
import { PageLayout } from '../../components/common/PageLayout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FeatureSection } from '../../components/settings/FeatureSection';

export function GuidelinesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Guidelines" />
      <PageLayout>
        <StepIntro
          icon={HeartHandshake}
          title="Be a good neighbor"
          message="People act on what they read here. These rules keep it worth trusting."
        />
        <FeatureSection title="Keep it true">
          <FeatureRow
            icon={Eye}
            tone="verified"
            title="Post what you saw"
            description="No rumors or guesses. Close your post when it’s over."
          />
          <FeatureRow
            icon={BadgeCheck}
            tone="verified"
            title="Vote on facts"
            description="Confirm or dispute only what you can check yourself, from one account."
          />
          <FeatureRow
            icon={MegaphoneOff}
            tone="verified"
            title="No spam"
            description="Your own truck, sale or event is welcome, once. Scams and repeats are not."
          />
        </FeatureSection>
        <FeatureSection title="Keep it safe">
          <FeatureRow
            icon={ShieldAlert}
            title="Call for help first"
            description="If anyone is in danger, call emergency services. Then describe what happened, not how someone looks."
          />
          <FeatureRow
            icon={Heart}
            title="Treat people with respect"
            description="No harassment, threats, hate, sexual content or anything illegal."
          />
          <FeatureRow
            icon={Lock}
            title="Protect others’ privacy"
            description="Don’t share someone’s name, address, license plate or photo without their OK."
          />
        </FeatureSection>
        <FeatureSection title="When something’s wrong">
          <FeatureRow
            icon={Flag}
            tone="warning"
            title="Report or block"
            description="Use the menu on a post, question or answer. Three reports hide it until a moderator has looked."
          />
          <FeatureRow
            icon={ShieldCheck}
            tone="warning"
            title="Moderators decide"
            description={`They can hide what breaks these rules, and suspend its author for ${SUSPENSION_DAYS} days.`}
          />
        </FeatureSection>
      </PageLayout>
    </Screen>
  );
}
