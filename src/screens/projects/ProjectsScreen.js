import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, useSearchToggle} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {ProjectCard} from './ProjectCard';
import {ProjectFilters} from './ProjectFilters';

const NO_FILTERS = {status: null, owner: null};

export function ProjectsScreen({navigation}) {
  const {t} = useTranslation('projects');
  const {isManagerOrAbove} = useSession();
  const [filters, setFilters] = useState(NO_FILTERS);
  const searchToggle = useSearchToggle(t('searchPlaceholder'));
  const args = {
    search: searchToggle.search,
    status: filters.status ?? undefined,
    ownerId: filters.owner?.id,
  };
  // Without filters, this is the list that stays cached for offline use.
  const query = usePagedQuery('listProjects', {...args, limit: 200});
  const createAction = isManagerOrAbove && {
    icon: 'plus',
    label: t('create'),
    onlineOnly: true,
    onPress: () => navigation.navigate('ProjectForm'),
  };

  function clearFilters() {
    setFilters(NO_FILTERS);
    searchToggle.clear();
  }

  return (
    <ScreenLayout
      variant="tab"
      title={t('title')}
      scroll={false}
      query={query}
      actions={[searchToggle.action, createAction]}>
      <PagedList
        query={query}
        layout="grid"
        renderItem={project => <ProjectCard project={project} />}
        header={
          <>
            {searchToggle.field}
            <ProjectFilters filters={filters} onChange={setFilters} />
          </>
        }
        isFiltered={Object.values(args).some(Boolean)}
        onClearFilters={clearFilters}
        empty={{
          icon: 'folder',
          title: t('empty.title'),
          message: isManagerOrAbove
            ? t('empty.managerMessage')
            : t('empty.employeeMessage'),
          action: createAction,
        }}
      />
    </ScreenLayout>
  );
}
