import {useTranslation} from 'react-i18next';

import {PagedList, ScreenLayout, useSearchToggle} from '../../components';
import {usePagedQuery} from '../../store';
import {ProjectCard} from './ProjectCard';
import {ProjectFilters} from './ProjectFilters';
import {useNoProjectsPlaceholder} from './useNoProjectsPlaceholder';

const NO_FILTERS = {
  status: undefined,
  ownerId: undefined,
  memberId: undefined,
  from: undefined,
  to: undefined,
};

/** The Projects tab. Its filters are route params, so that Home can set them. */
export function ProjectsScreen({route, navigation}) {
  const {t} = useTranslation('projects');
  const searchToggle = useSearchToggle(t('searchPlaceholder'));
  const placeholder = useNoProjectsPlaceholder();
  const {status, ownerId, memberId, from, to} = route.params ?? {};
  const filters = {status, ownerId, memberId, from, to};
  const args = {...filters, search: searchToggle.search};
  // Without filters, this is the list that stays cached for offline use.
  const query = usePagedQuery('listProjects', {...args, limit: 200});

  function clearFilters() {
    navigation.setParams(NO_FILTERS);
    searchToggle.clear();
  }

  return (
    <ScreenLayout
      variant="tab"
      title={t('title')}
      scroll={false}
      query={query}
      actions={[
        searchToggle.action,
        placeholder.action && {...placeholder.action, icon: 'plus'},
      ]}>
      <PagedList
        query={query}
        layout="grid"
        renderItem={project => <ProjectCard project={project} />}
        header={
          <>
            {searchToggle.field}
            <ProjectFilters
              filters={filters}
              onChange={changes => navigation.setParams(changes)}
            />
          </>
        }
        isFiltered={Object.values(args).some(Boolean)}
        onClearFilters={clearFilters}
        empty={placeholder}
      />
    </ScreenLayout>
  );
}
