// Says how exactly others will see a post's position. A post can be sent without
// scrolling to the map, so this stands beside the Post button.

import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../common/IconLabel';

export function VisibilityNote({ isSensitive }: { isSensitive: boolean }) {
  return (
    <View style={styles.note}>
      <IconLabel
        icon={isSensitive ? CircleDashed : MapPin}
        label={
          isSensitive
            ? 'Others see an approximate area'
            : 'Everyone will see the exact spot'
        }
        isCompact
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', marginTop: -4 },
});
