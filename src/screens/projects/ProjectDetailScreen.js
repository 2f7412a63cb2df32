import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  hasUsableData,
  ScreenFallback,
  ScreenLayout,
  SegmentedControl,
  useSheet,
  useSearchToggle,
} from '../../components';
import {
  useGetProjectQuery,
  useGetProjectSummaryQuery,
} from '../../services/api';
import {ProjectExpenseList} from '../expenses/ProjectExpenseList';
import {ProjectTimeList} from '../time/ProjectTimeList';
import {ProjectHeader} from './ProjectHeader';
import {ProjectMemberList} from './ProjectMemberList';
import {ProjectMenu} from './ProjectMenu';
import {ProjectTaskList} from './ProjectTaskList';
import {useProjectOptions} from './useProjectOptions';

const TABS = ['tasks', 'time', 'expenses', 'members'];

export function ProjectDetailScreen({route}) {
  const {t} = useTranslation('projects');
  const {projectId} = route.params;
  const [tab, setTab] = useState(TABS[0]);
  const menuSheet = useSheet();
  const searchToggle = useSearchToggle(t('tasks:searchPlaceholder'));
  const query = useGetProjectQuery({id: projectId});
  const {currentData: summary} = useGetProjectSummaryQuery({id: projectId});
  // The cached list draws the screen before the first response, and offline.
  const {projects} = useProjectOptions();
  const project =
    query.currentData ?? projects.find(({id}) => id === projectId);

  if (!hasUsableData({...query, data: project})) {
    return <ScreenFallback title={t('project')} query={query} />;
  }

  const header = (
    <>
      <ProjectHeader project={project} summary={summary} />
      <SegmentedControl
        segments={TABS.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  const menuAction = {
    icon: 'more-horizontal',
    label: t('common:actions.more'),
    onPress: menuSheet.open,
  };

  return (
    <ScreenLayout
      title={project.name}
      scroll={false}
      query={query}
      actions={[tab === 'tasks' && searchToggle.action, menuAction]}>
      {tab === 'tasks' && (
        <ProjectTaskList
          project={project}
          taskCounts={summary?.taskCounts}
          searchToggle={searchToggle}
          header={header}
        />
      )}
      {tab === 'time' && (
        <ProjectTimeList projectId={projectId} header={header} />
      )}
      {tab === 'expenses' && (
        <ProjectExpenseList project={project} header={header} />
      )}
      {tab === 'members' && (
        <ProjectMemberList project={project} header={header} />
      )}
      <ProjectMenu {...menuSheet.props} project={project} />
    </ScreenLayout>
  );
}
