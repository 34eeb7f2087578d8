// The Settings screen. The account sections render only while signed in.

import { PageLayout } from '../../components/common/PageLayout';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { AccountActions } from '../../components/settings/AccountActions';
import { AccountLinks } from '../../components/settings/AccountLinks';
import { DistanceUnitSetting } from '../../components/settings/DistanceUnitSetting';
import { InformationLinks } from '../../components/settings/InformationLinks';
import { NotificationSettings } from '../../components/settings/NotificationSettings';
import { ThemeSetting } from '../../components/settings/ThemeSetting';
import { useSession } from '../../context/SessionContext';

export function SettingsScreen() {
  const { user } = useSession();

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <PageLayout>
        <NotificationSettings />
        <ThemeSetting />
        <DistanceUnitSetting />
        {user?.handle && <AccountLinks handle={user.handle} />}
        <InformationLinks />
        {user && <AccountActions />}
      </PageLayout>
    </Screen>
  );
}
