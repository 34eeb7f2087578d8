// The Compose screen's header, form and sheets.

import { StyleSheet } from 'react-native';
import { listUnreviewedPhotos } from '../../helpers/compose/postDraft';
import { useCompose } from '../../hooks/compose/useCompose';
import { useDraftPhotos } from '../../hooks/compose/useDraftPhotos';
import { usePostPreview } from '../../hooks/compose/usePostPreview';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { CategoryGrid } from './CategoryGrid';
import { DraftNotices } from './DraftNotices';
import { EarlierPostNotice, EarlierPostSheet } from './EarlierPost';
import { LocationSection } from './LocationSection';
import { PhotoSheet } from './PhotoSheet';
import { PhotosSection } from './PhotosSection';
import { PinNotes } from './PinNotes';
import { PostFields } from './PostFields';
import { PostFormLayout } from './PostFormLayout';
import { SimilarPostRow } from './SimilarPostRow';

export function ComposeForm() {
  const compose = useCompose();
  const { draft, saveStatus, form, position, publishResult } = compose;
  const photoActions = useDraftPhotos();
  const preview = usePostPreview(draft, position);
  const isUploading = draft.photos.some(
    photo => photo.upload.status === 'uploading'
  );
  const [photoToReview, nextPhotoToReview] = listUnreviewedPhotos(draft);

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
        form={form}
        submitLabel="Post"
        submittingLabel={isUploading ? 'Waiting for photos…' : 'Posting…'}
        submitNote={
          <PinNotes
            draft={draft}
            position={position}
            onMove={pinPosition => compose.changeDraft({ pinPosition })}
          />
        }
        isSubmitDisabled={photoActions.isImporting}
        onSubmit={compose.submitPost}
      >
        <EarlierPostNotice />
        <DraftNotices draft={draft} />
        <CategoryGrid form={form} />
        <PostFields form={form} title="Your post">
          {/* Below the title input, so that loading them does not shift it. */}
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
        <PhotosSection draft={draft} actions={photoActions} />
        <LocationSection
          draft={draft}
          position={position}
          displayPosition={preview.displayPosition}
          onChange={compose.changeDraft}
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
      {publishResult?.outcome === 'photo_unreviewed' &&
        photoToReview?.upload.status === 'passed' && (
          <PhotoSheet
            photo={photoToReview}
            isBlurred
            actions={photoActions}
            keepLabel={nextPhotoToReview ? 'Keep photo' : 'Keep photo and post'}
            onKeep={nextPhotoToReview ? undefined : compose.submitPost}
            onClose={compose.clearPublishResult}
          />
        )}
      {publishResult?.outcome === 'conflict' && (
        <EarlierPostSheet
          post={publishResult.post}
          draft={draft}
          onEdit={compose.submitAsEdit}
          onPostAsNew={compose.submitAsNew}
          onClose={compose.clearPublishResult}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  saveStatus: { flexShrink: 1, paddingRight: SPACING.sm },
});
