import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout} from '../../components';
import {usePagedQuery} from '../../store';
import {TaskRow} from './TaskRow';

export function ArchivedTasksScreen({route}) {
  const {t} = useTranslation('tasks');
  const query = usePagedQuery('listTasks', {
    projectId: route.params.projectId,
    archived: true,
  });
  return (
    <ScreenLayout title={t('archived.title')} scroll={false} query={query}>
      <PagedList
        query={query}
        getSection={task => task.projectName}
        renderItem={task => <TaskRow task={task} />}
        empty={{
          icon: 'archive',
          title: t('archived.emptyTitle'),
          message: t('archived.emptyMessage'),
        }}
      />
    </ScreenLayout>
  );
}
