// A row with the operator's e-mail address. A press opens a mailto: URL.

import Mail from 'lucide-react-native/icons/mail';
import { Linking } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext';
import { useContactEmail } from '../../hooks/profile/useProfile';
import { LinkRow } from '../common/LinkRow';
import { QueryFallback } from '../common/QueryFallback';
import { RowGroup } from '../common/RowGroup';
import { Skeleton } from '../common/Skeleton';

export function ContactCard() {
  const { showWarning } = useFeedback();
  const query = useContactEmail();
  const email = query.data;
  if (!email)
    return (
      <QueryFallback query={query} skeleton={<Skeleton cardCount={1} />} />
    );

  const openMailApp = () =>
    void Linking.openURL(`mailto:${email}`).catch(() =>
      showWarning(`No mail app is set up. Write to ${email}.`)
    );

  return (
    <RowGroup>
      <LinkRow
        icon={Mail}
        title="Write to us"
        subtitle={email}
        onPress={openMailApp}
      />
    </RowGroup>
  );
}
