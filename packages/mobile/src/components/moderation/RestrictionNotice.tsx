// The notice and the screen that show a ban or suspension with the contact address.

import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import type { Restriction } from '../../helpers/moderation/accountStatus';
import { useContactEmail } from '../../hooks/profile/useProfile';
import { useRestriction } from '../../hooks/moderation/useRestriction';
import { EmptyState } from '../common/EmptyState';
import { Notice } from '../common/Notice';
import { PageLayout } from '../common/PageLayout';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { ContactCard } from '../settings/ContactCard';

function ContactNotice({ message }: Restriction) {
  const email = useContactEmail().data;
  return (
    <Notice
      icon={Ban}
      message={
        email ? `${message} If this is a mistake, write to ${email}.` : message
      }
    />
  );
}

export function RestrictionNotice() {
  const restriction = useRestriction();
  return restriction && <ContactNotice {...restriction} />;
}

/**
 * Renders the ban or suspension instead of `children`, whose request would be rejected.
 */
export function RestrictionGate({ children }: { children: ReactNode }) {
  const restriction = useRestriction();
  if (!restriction) return children;

  return (
    <Screen>
      <ScreenHeader title="Your account" isModal />
      <PageLayout>
        <EmptyState icon={Ban} tone="warning" {...restriction} />
        <Section title="Is this a mistake?">
          <ContactCard />
        </Section>
      </PageLayout>
    </Screen>
  );
}
