// The content of the post detail screen: toolbar, photos, sections and action bar.

import { resolvePostState, type Post } from '@hereabouts/shared';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useClock } from '../../hooks/useClock';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { DisputeWarning } from '../post/DisputeWarning';
import { PostHeading } from '../post/PostHeading';
import { PostMeta } from '../post/PostMeta';
import { PetActions } from '../updates/PetActions';
import { UpdateTimeline } from '../updates/UpdateTimeline';
import { AuthorRow } from './AuthorRow';
import { DetailToolbar, TOOLBAR_HEIGHT } from './DetailToolbar';
import { PostActionBar } from './PostActionBar';
import { PostFacts } from './PostFacts';
import { PostLocation } from './PostLocation';
import { PostPhotos } from './PostPhotos';
import { PostStatusNotice } from './PostStatusNotice';
import { TrustCard } from './TrustCard';

interface PostDetailProps {
  post: Post;
  notice: ReactNode;
}

const PHOTO_HEIGHT_RATIO = 0.34;

export function PostDetail({ post: storedPost, notice }: PostDetailProps) {
  const { now } = useClock();
  const post = {
    ...storedPost,
    state: resolvePostState(
      storedPost.state,
      new Date(storedPost.ends_at),
      now
    ),
  };
  const toolbarBottom = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const photoHeight = useWindowDimensions().height * PHOTO_HEIGHT_RATIO;
  const [isPhotoScrolledAway, setIsPhotoScrolledAway] = useState(false);
  const hasPhotos = post.photos.length > 0;

  return (
    <View style={styles.screen}>
      <DetailToolbar
        post={post}
        isOverPhoto={hasPhotos && !isPhotoScrolledAway}
      />
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={event =>
          setIsPhotoScrolledAway(
            event.nativeEvent.contentOffset.y > photoHeight - toolbarBottom
          )
        }
      >
        {hasPhotos ? (
          <PostPhotos photos={post.photos} height={photoHeight} />
        ) : (
          <View style={{ height: toolbarBottom - SPACING.sm }} />
        )}
        <View style={styles.content}>
          {notice}
          <PostStatusNotice post={post} />
          <PostHeading post={post} />
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" selectable>
              {post.title}
            </AppText>
            <PostMeta post={post} />
          </View>
          <DisputeWarning post={post} />
          {post.body !== '' && <AppText selectable>{post.body}</AppText>}
          <PetActions post={post} />
          <PostFacts post={post} />
          <TrustCard post={post} />
          <UpdateTimeline post={post} />
          <PostLocation post={post} />
          <AuthorRow post={post} />
        </View>
      </KeyboardAwareScrollView>
      <PostActionBar post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  titles: { gap: SPACING.xs },
});
