import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  ConfirmationSheet,
  FieldFrame,
  ScorePicker,
  ScreenLayout,
  showErrorToast,
  Text,
  TextBox,
  useEnums,
  useSheet,
} from '../../components';
import {schemaLimits, useSubmitReviewMutation} from '../../services/api';
import {useReviewDraft} from '../../store';
import {CommentsCard} from './CommentsCard';
import {ReviewHeader} from './ReviewHeader';
import {getScore, isSubmitted} from './reviewRules';
import {SaveStatus} from './SaveStatus';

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
  const [showsErrors, setShowsErrors] = useState(false);
  const {scores, comments} = editedContent ?? draft?.content ?? review;
  const isMissing = criterion => getScore(scores, criterion) === undefined;
  const selfReview =
    counterpart?.kind === 'self' && isSubmitted(counterpart.status)
      ? counterpart
      : null;
  const name = review.memberName;

  function changeContent(changes) {
    const content = {scores, comments, ...changes};
    setEditedContent(content);
    editDraft(content, review.updatedAt);
  }

  function requestSubmission() {
    if (review.criteria.some(isMissing)) {
      setShowsErrors(true);
      showErrorToast(t('errors.review_incomplete'));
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
        isStarted={Object.keys(scores).length > 0 || comments !== ''}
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
      {review.criteria.map(criterion => {
        const isInvalid = showsErrors && isMissing(criterion);
        return (
          <FieldFrame
            key={criterion}
            label={criterion}
            hint={
              selfReview &&
              t('form.selfScore', {score: selfReview.scores[criterion]})
            }
            error={isInvalid && t('form.scoreRequired')}>
            <ScorePicker
              label={criterion}
              value={getScore(scores, criterion)}
              isInvalid={isInvalid}
              onChange={score =>
                changeContent({scores: {...scores, [criterion]: score}})
              }
            />
          </FieldFrame>
        );
      })}
      {selfReview ? (
        <CommentsCard
          title={t('result.comments.self', {name})}
          comments={selfReview.comments}
        />
      ) : null}
      <FieldFrame
        label={t('form.comments')}
        hint={t(`form.privacy.${review.kind}`, {name})}>
        <TextBox
          multiline
          aria-label={t('form.comments')}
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
