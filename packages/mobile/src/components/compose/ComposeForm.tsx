// The header and the form of a new post.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import {
  isAlwaysSensitive,
  isSensitiveDraft,
} from '../../helpers/compose/postDraft';
import { useCompose } from '../../hooks/compose/useCompose';
import type { RestoredDraft } from '../../hooks/compose/useRestoredDraft';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { CategoryGrid } from './CategoryGrid';
import { DraftNotices } from './DraftNotices';
import { LocationSection } from './LocationSection';
import { PhotosSection } from './PhotosSection';
import { PostFields } from './PostFields';
import { PostFormLayout } from './PostFormLayout';
import { SimilarPostRow } from './SimilarPostRow';
import { VisibilityNote } from './VisibilityNote';

export function ComposeForm({ restored }: { restored: RestoredDraft }) {
  const compose = useCompose(restored);
  const { control, draft, saveStatus, preview, uploads, earlierPost } = compose;
  const isUploading = uploads.some(upload => upload.status === 'uploading');

  return (
    <>
      <ScreenHeader
        title="New post"
        isModal
        trailing={
          saveStatus !== 'empty' && (
            <AppText
              variant="meta"
              color={saveStatus === 'saved' ? 'secondaryText' : 'disputed'}
              isCompact
              style={styles.saveStatus}
            >
              {saveStatus === 'saved' ? 'Draft saved' : 'Not saved'}
            </AppText>
          )
        }
      />
      <PostFormLayout
        control={control}
        submitLabel="Post"
        submittingLabel={isUploading ? 'Waiting for photos…' : 'Posting…'}
        submitNote={<VisibilityNote isSensitive={isSensitiveDraft(draft)} />}
        isSubmitDisabled={compose.photoPicker.isImporting}
        onSubmit={compose.submitPost}
      >
        {earlierPost && (
          <Notice
            icon={CircleCheck}
            tone="verified"
            message="This draft has already been posted."
            action={{
              label: 'View post',
              onPress: () => compose.openPublishedPost(earlierPost),
            }}
          />
        )}
        <DraftNotices
          restored={restored}
          draft={draft}
          onResetPin={() => compose.editDraft({ pinPosition: null })}
        />
        <CategoryGrid control={control} />
        <PostFields control={control}>
          {/* Under the title, which must not move away from a finger as they load. */}
          {preview.similarPosts.length > 0 && (
            <Section title="Already posted nearby">
              <RowGroup>
                {preview.similarPosts.map(post => (
                  <SimilarPostRow
                    key={post.id}
                    post={post}
                    onConfirm={() => compose.confirmSimilarPost(post)}
                  />
                ))}
              </RowGroup>
            </Section>
          )}
        </PostFields>
        <PhotosSection
          uploads={uploads}
          picker={compose.photoPicker}
          areFacesBlurred={isAlwaysSensitive(draft.values.category)}
        />
        <LocationSection
          draft={draft}
          position={compose.position}
          displayPosition={preview.displayPosition}
          onChange={compose.editDraft}
        />
        {saveStatus !== 'empty' && (
          <Button
            label="Discard draft"
            variant="text"
            size="small"
            onPress={compose.discardDraft}
          />
        )}
      </PostFormLayout>
    </>
  );
}

const styles = StyleSheet.create({
  saveStatus: { flexShrink: 1, paddingRight: SPACING.sm },
});
