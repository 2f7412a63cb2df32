import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  FieldFrame,
  ScreenLayout,
  Text,
  TextBox,
  useEnums,
  useSheet,
} from '../../components';
import {schemaLimits, useSubmitReviewMutation} from '../../services/api';
import {useReviewDraft} from '../../store';
import {CommentsCard} from './CommentsCard';
import {ReviewHeader} from './ReviewHeader';
import {hasContent, isSubmitted, listUnscoredCriteria} from './reviewRules';
import {SaveStatus} from './SaveStatus';
import {ScoreFields} from './ScoreFields';

function getSubmitMessageKey({kind, isCycleShared}) {
  return kind === 'manager' && isCycleShared ? 'managerShared' : kind;
}

export function ReviewForm({review, counterpart}) {
  const {t} = useTranslation('reviews');
  const {getEnumLabel} = useEnums();
  const submitSheet = useSheet();
  const [submitReview] = useSubmitReviewMutation();
  const {draft, editDraft, saveDraft} = useReviewDraft(review.id);
  // Once edited, the form ignores the server's copy: a slow refetch could be older than the last save.
  const [editedContent, setEditedContent] = useState(null);
  const [refusalCount, setRefusalCount] = useState(0);
  const {scores, comments} = editedContent ?? draft?.content ?? review;
  const selfReview =
    counterpart?.kind === 'self' && isSubmitted(counterpart.status)
      ? counterpart
      : null;
  const name = review.memberName;
  const privacyHint = t(`form.privacy.${review.kind}`, {name});

  function changeContent(changes) {
    const content = {scores, comments, ...changes};
    setEditedContent(content);
    editDraft(content, review.updatedAt);
  }

  function requestSubmission() {
    if (listUnscoredCriteria(review.criteria, scores).length > 0) {
      setRefusalCount(refusalCount + 1);
    } else {
      submitSheet.open();
    }
  }

  async function saveAndSubmit() {
    await saveDraft();
    await submitReview({id: review.id, body: {}}).unwrap();
  }

  const footer = (
    <>
      <SaveStatus
        reviewId={review.id}
        isStarted={hasContent({scores, comments})}
      />
      <Button label={t('form.submit')} onlineOnly onPress={requestSubmission} />
    </>
  );

  return (
    <ScreenLayout
      title={
        review.kind === 'self'
          ? getEnumLabel('reviewKind', 'self')
          : t('review')
      }
      footer={footer}>
      <ReviewHeader review={review} />
      <Text variant="secondary">{t('form.scale')}</Text>
      <ScoreFields
        criteria={review.criteria}
        scores={scores}
        selfScores={selfReview?.scores}
        refusalCount={refusalCount}
        onChange={changedScores => changeContent({scores: changedScores})}
      />
      {selfReview ? (
        <CommentsCard
          title={t('result.comments.self', {name})}
          comments={selfReview.comments}
        />
      ) : null}
      <FieldFrame label={t('form.comments')} hint={privacyHint}>
        <TextBox
          multiline
          aria-label={t('form.comments')}
          accessibilityHint={privacyHint}
          placeholder={t('form.commentsPlaceholder')}
          maxLength={schemaLimits.ReviewInput.comments.maxLength}
          value={comments}
          onChangeText={text => changeContent({comments: text})}
        />
      </FieldFrame>
      <ConfirmationSheet
        {...submitSheet.props}
        destructive={false}
        title={t(`submit.title.${review.kind}`, {name})}
        message={t(`submit.message.${getSubmitMessageKey(review)}`, {name})}
        confirmLabel={t('common:actions.submit')}
        successMessage={t('submit.done')}
        onConfirm={saveAndSubmit}
      />
    </ScreenLayout>
  );
}
