// The Profile tab, with a variant each for no session, no handle and a member.

import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { RoundButton } from '../../components/common/RoundButton';
import { Screen } from '../../components/common/Screen';
import { IncompleteProfile } from '../../components/profile/IncompleteProfile';
import { MemberProfile } from '../../components/profile/MemberProfile';
import { SignedOutProfile } from '../../components/profile/SignedOutProfile';
import { useSession } from '../../context/SessionContext';
import { SPACING } from '../../theme/metrics';

export function ProfileScreen() {
  const navigation = useNavigation();
  const { user } = useSession();

  function renderProfile() {
    if (!user) return <SignedOutProfile />;
    if (!user.handle) return <IncompleteProfile />;
    return <MemberProfile user={user} handle={user.handle} />;
  }

  return (
    <Screen>
      <View style={styles.header}>
        <AppText role="heading" variant="screenTitle" isCompact>
          Profile
        </AppText>
        <RoundButton
          icon={Settings}
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {renderProfile()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
});
