// The text and thumbnail of a post's card.

import type { Post } from '@hereabouts/shared';
import { StyleSheet, View } from 'react-native';
import { summarizePost } from '../../helpers/post/describePost';
import { RADII, SPACING } from '../../theme/metrics';
import { ApiImage } from '../common/ApiImage';
import { AppText } from '../common/AppText';
import { DisputeWarning } from './DisputeWarning';
import { PostHeading } from './PostHeading';
import { PostMeta } from './PostMeta';

export function PostSummary({ post }: { post: Post }) {
  const summary = summarizePost(post);
  const [photo] = post.photos;

  return (
    <View style={styles.container}>
      <PostHeading post={post} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="cardTitle" numberOfLines={5}>
            {post.title}
          </AppText>
          {summary !== '' && (
            <AppText
              variant="secondary"
              color="secondaryText"
              numberOfLines={2}
            >
              {summary}
            </AppText>
          )}
          <PostMeta post={post} />
        </View>
        {photo && (
          <ApiImage
            testID="post-thumbnail"
            path={photo.thumbnail_url}
            style={styles.thumbnail}
          />
        )}
      </View>
      <DisputeWarning post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 3 },
  thumbnail: { width: 72, height: 72, borderRadius: RADII.control },
});
