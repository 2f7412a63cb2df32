import {useEffect, useRef} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ChooserSheet,
  hasUsableData,
  RecordField,
  matchesSearch,
  useChooserQuery,
} from '../../components';
import {useMyOpenTasks} from './useMyOpenTasks';

/** The project's open tasks, with the member's own first. Those are cached, so they are there offline. */
function useTaskOptions(projectId) {
  const myQuery = useMyOpenTasks();
  const chooser = useChooserQuery(
    'listTasks',
    {projectId, open: true},
    {getText: task => task.title, skip: !projectId},
  );
  const myTasks = myQuery.items.filter(
    task =>
      task.projectId === projectId && matchesSearch(task.title, chooser.search),
  );
  const otherTasks = chooser.items.filter(
    task => !myTasks.some(({id}) => id === task.id),
  );
  const hasFailed =
    Boolean(chooser.query.error) && !hasUsableData(chooser.query);
  return {
    ...chooser,
    query: hasFailed && myTasks.length > 0 ? myQuery : chooser.query,
    items: [...myTasks, ...otherTasks],
  };
}

/** A form field whose value is the id of a task of `projectId`. It clears itself when the project changes. */
export function TaskField({projectId, ...fieldProps}) {
  const {t} = useTranslation('tasks');
  const {setValue} = useFormContext();
  const options = useTaskOptions(projectId);
  const previousProjectIdRef = useRef(projectId);
  const {name} = fieldProps;

  useEffect(() => {
    if (
      previousProjectIdRef.current &&
      previousProjectIdRef.current !== projectId
    ) {
      setValue(name, null, {shouldDirty: true});
    }
    previousProjectIdRef.current = projectId;
  }, [name, projectId, setValue]);

  return (
    <RecordField
      disabled={!projectId}
      {...fieldProps}
      records={options.items}
      getName={task => task.title}
      renderChooser={chooserProps => (
        <ChooserSheet
          {...chooserProps}
          {...options}
          title={t('task')}
          emptyTitle={t('empty.openTitle')}
          getLabel={task => task.title}
          getDescription={task => task.assigneeName}
        />
      )}
    />
  );
}
