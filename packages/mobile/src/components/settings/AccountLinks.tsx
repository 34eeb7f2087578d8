// The Settings links to the Change handle and Blocked users screens.

import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function AccountLinks({ handle }: { handle: string }) {
  const navigation = useNavigation();

  return (
    <Section title="Account">
      <RowGroup>
        <LinkRow
          icon={AtSign}
          title="Handle"
          subtitle={`@${handle}`}
          onPress={() => navigation.navigate('EditHandle')}
        />
        <LinkRow
          icon={Ban}
          title="Blocked users"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
      </RowGroup>
    </Section>
  );
}
