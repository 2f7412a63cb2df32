import {useTranslation} from 'react-i18next';

import {
  ConfirmationSheet,
  DetailRow,
  InlineAlert,
  ListSection,
  useSheet,
} from '../../components';
import {useReviewDraft} from '../../store';
import {CommentsCard} from './CommentsCard';

/** Shows edits that were still unsent when the review was locked or reassigned, so that they can be copied. */
export function UnsavedDraftNotice({reviewId}) {
  const {t} = useTranslation('reviews');
  const {draft, discardDraft} = useReviewDraft(reviewId);
  const discardSheet = useSheet();
  const scoreEntries = Object.entries(draft?.content.scores ?? {});
  return (
    <>
      {draft ? (
        <>
          <InlineAlert
            tone="warning"
            title={t('unsaved.title')}
            message={t('unsaved.message')}
            action={{
              label: t('common:actions.discard'),
              onPress: discardSheet.open,
            }}
          />
          <CommentsCard
            title={t('unsaved.comments')}
            comments={draft.content.comments}
          />
        </>
      ) : null}
      {scoreEntries.length > 0 ? (
        <ListSection title={t('unsaved.scores')}>
          {scoreEntries.map(([criterion, score]) => (
            <DetailRow
              key={criterion}
              label={criterion}
              value={String(score)}
            />
          ))}
        </ListSection>
      ) : null}
      <ConfirmationSheet
        {...discardSheet.props}
        title={t('unsaved.discardTitle')}
        message={t('unsaved.discardMessage')}
        confirmLabel={t('common:actions.discard')}
        onlineOnly={false}
        onConfirm={discardDraft}
      />
    </>
  );
}
