// The links to the Guidelines, Privacy and About screens.

import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

export function InformationLinks() {
  const navigation = useNavigation();

  return (
    <Section title="About Hereabouts">
      <RowGroup>
        <LinkRow
          icon={HeartHandshake}
          title="Community guidelines"
          onPress={() => navigation.navigate('Guidelines')}
        />
        <LinkRow
          icon={Lock}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <LinkRow
          icon={Info}
          title="Contact and credits"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Section>
  );
}
