// PostDetail's floating toolbar: the Back, Share and menu buttons.

import type { Post } from '@hereabouts/shared';
import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDeviceServices } from '../../context/DeviceServicesContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { createShareText } from '../../helpers/post/createShareText';
import { useClock } from '../../hooks/useClock';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { RoundButton } from '../common/RoundButton';
import { TopShade } from '../common/TopShade';
import { ContentMenu } from '../moderation/ContentMenu';

interface DetailToolbarProps {
  post: Post;
  isOverPhoto: boolean;
}

export const TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + SPACING.md;

export function DetailToolbar({ post, isOverPhoto }: DetailToolbarProps) {
  const { colors } = useTheme();
  const { apiBaseUrl, shareText } = useDeviceServices();
  const { showError } = useFeedback();
  const isOwnPost = useSession().user?.id === post.author.id;
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const clock = useClock();
  const leaveScreen = useLeaveScreen();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View
      style={[
        styles.toolbar,
        { height: insets.top + TOOLBAR_HEIGHT, paddingTop: insets.top },
        !isOverPhoto && { backgroundColor: colors.background },
      ]}
    >
      {isOverPhoto && (
        <TopShade color="black" opacity={0.7} height={insets.top + 40} />
      )}
      {isOverPhoto && isFocused && <StatusBar barStyle="light-content" />}
      <RoundButton
        icon={ChevronLeft}
        accessibilityLabel="Back"
        onPress={leaveScreen}
      />
      <View style={styles.actions}>
        {/* The link of a hidden post returns 404. */}
        {post.state !== 'hidden' && (
          <RoundButton
            icon={Share}
            accessibilityLabel="Share"
            onPress={() =>
              void shareText(createShareText(post, clock, apiBaseUrl)).catch(
                showError
              )
            }
          />
        )}
        {!isOwnPost && (
          <RoundButton
            icon={Ellipsis}
            accessibilityLabel="Report or block"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </View>
      <ContentMenu
        target={{ target_type: 'post', target_id: post.id }}
        author={post.author}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onBlocked={leaveScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
