// The sign-out and account deletion rows of the Settings screen.

import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { IconTile } from '../common/IconTile';
import { LinkRow } from '../common/LinkRow';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

export function AccountActions() {
  const navigation = useNavigation();
  const { isSigningOutEverywhere, signOutEverywhere, signOutLocally } =
    useSignOut();

  return (
    <RowGroup>
      <Row
        title="Sign out"
        leading={<IconTile icon={LogOut} tone="unverified" />}
        onPress={() => void signOutLocally()}
      />
      <Row
        title="Sign out everywhere"
        leading={<IconTile icon={TabletSmartphone} tone="unverified" />}
        trailing={isSigningOutEverywhere && <ActivityIndicator />}
        onPress={() => void signOutEverywhere()}
      />
      <LinkRow
        icon={Trash}
        tone="disputed"
        title="Delete my data"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
