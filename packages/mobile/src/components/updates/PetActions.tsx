// A pet post's sighting or claim button, or the Sightings link for its author.

import {
  getPrivateUpdateType,
  isTrustState,
  type Post,
} from '@hereabouts/shared';
import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useMemberAction } from '../../context/MemberActionContext';
import { useSession } from '../../context/SessionContext';
import { Button } from '../common/Button';
import { LinkRow } from '../common/LinkRow';
import { RowGroup } from '../common/RowGroup';

const BUTTONS = {
  sighting: { label: 'I saw this pet', icon: Eye },
  claim: { label: 'This is my pet', icon: Heart },
};

export function PetActions({ post }: { post: Post }) {
  const navigation = useNavigation();
  const { runAsMember } = useMemberAction();
  const isOwnPost = useSession().user?.id === post.author.id;
  const type = getPrivateUpdateType(post);

  if (isOwnPost && type === 'sighting') {
    return (
      <RowGroup>
        <LinkRow
          icon={MapPinned}
          title="Sightings"
          subtitle="Where and when your pet was seen"
          onPress={() => navigation.navigate('Sightings', { post })}
        />
      </RowGroup>
    );
  }
  if (isOwnPost || !type || !isTrustState(post.state)) return null;

  return (
    <Button
      {...BUTTONS[type]}
      onPress={() =>
        runAsMember(() => navigation.navigate('PrivateUpdate', { post }))
      }
    />
  );
}
