import {useContext, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {FieldFrame, RevealFieldContext, ScorePicker} from '../../components';
import {getScore, listUnscoredCriteria} from './reviewRules';

/**
 * One score picker per criterion. After a refused submission it marks the criteria without a
 * score, and each increase of `refusalCount` scrolls to the first of them.
 */
export function ScoreFields({
  criteria,
  scores,
  selfScores,
  refusalCount,
  onChange,
}) {
  const {t} = useTranslation('reviews');
  const revealField = useContext(RevealFieldContext);
  const firstInvalidRef = useRef(null);
  const invalidCriteria =
    refusalCount > 0 ? listUnscoredCriteria(criteria, scores) : [];

  useEffect(() => {
    if (refusalCount > 0) {
      revealField(firstInvalidRef.current);
      revealField(null);
    }
  }, [refusalCount, revealField]);

  return criteria.map(criterion => {
    const isInvalid = invalidCriteria.includes(criterion);
    return (
      <FieldFrame
        key={criterion}
        ref={criterion === invalidCriteria[0] ? firstInvalidRef : null}
        label={criterion}
        hint={selfScores && t('form.selfScore', {score: selfScores[criterion]})}
        error={isInvalid && t('form.scoreRequired')}>
        <ScorePicker
          label={criterion}
          value={getScore(scores, criterion)}
          isInvalid={isInvalid}
          onChange={score => onChange({...scores, [criterion]: score})}
        />
      </FieldFrame>
    );
  });
}
