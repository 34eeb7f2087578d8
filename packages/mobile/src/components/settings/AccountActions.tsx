// The two ways to leave: signing out and deleting the account.

import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useSignOut } from '../../hooks/profile/useSignOut';
import { IconTile } from '../common/IconTile';
import { LinkRow } from '../common/LinkRow';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

export function AccountActions() {
  const navigation = useNavigation();
  const confirmAndSignOut = useSignOut();

  return (
    <RowGroup>
      <Row
        title="Sign out"
        leading={<IconTile icon={LogOut} tone="unverified" />}
        onPress={() => void confirmAndSignOut()}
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
