import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormSheet} from '../../components';
import {useAssignTaskMutation} from '../../services/api';
import {MemberField} from '../people/MemberField';
import {AssigneeAwayWarning} from './AssigneeAwayWarning';

function AssigneeFields({dueDate, absentMemberId}) {
  const {t} = useTranslation('planning');
  const assigneeId = useWatch({name: 'assigneeId'});
  return (
    <>
      <MemberField
        name="assigneeId"
        label={t('reassign.assignee')}
        isEligible={({id, status}) =>
          id !== absentMemberId && status !== 'deactivated'
        }
        required
      />
      <AssigneeAwayWarning memberId={assigneeId} date={dueDate} />
    </>
  );
}

/** Gives `task` to another member, with a warning when that member is away on its due date too. */
export function ReassignTaskSheet({task, absentMemberId, ...sheetProps}) {
  const {t} = useTranslation('planning');
  const [assignTask] = useAssignTaskMutation();
  return (
    <FormSheet
      {...sheetProps}
      title={task?.title}
      submitLabel={t('reassign.action')}
      defaultValues={{assigneeId: null}}
      confirmDiscard={false}
      onSubmit={body => assignTask({id: task.id, body}).unwrap()}
      successMessage={({assigneeName}) =>
        t('reassign.done', {name: assigneeName})
      }>
      <AssigneeFields dueDate={task?.dueDate} absentMemberId={absentMemberId} />
    </FormSheet>
  );
}
