// The Profile tab's content while signed out: a sign-in card and public links.

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useMemberAction } from '../../context/MemberActionContext';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FeatureRow } from '../common/FeatureRow';
import { Logo } from '../common/Logo';
import { PageLayout } from '../common/PageLayout';
import { RowGroup } from '../common/RowGroup';
import { NotificationsLink } from '../notifications/NotificationsLink';
import { InformationLinks } from '../settings/InformationLinks';

export function SignedOutProfile() {
  const { runAsMember } = useMemberAction();

  return (
    <PageLayout>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Logo size={40} />
          <AppText role="heading" variant="heading" style={styles.title}>
            Join your neighbors
          </AppText>
        </View>
        <FeatureRow
          icon={BadgeCheck}
          tone="verified"
          title="Post and confirm"
          description="Share what you see, and vouch for what others saw."
        />
        <FeatureRow
          icon={MessagesSquare}
          title="Ask and answer"
          description="Hear from people who are on the spot right now."
        />
        <FeatureRow
          icon={Star}
          tone="warning"
          title="Follow what matters"
          description="Keep up with your topics, places and people."
        />
        <Button label="Sign in" onPress={runAsMember} />
      </Card>
      <RowGroup>
        <NotificationsLink />
      </RowGroup>
      <InformationLinks />
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  title: { flex: 1 },
});
