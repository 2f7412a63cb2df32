import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  PagedList,
  ScreenLayout,
  SearchField,
  useDebouncedValue,
} from '../../components';
import {usePagedQuery, useSession} from '../../store';
import {MemberCard} from './MemberCard';
import {PeopleFilters} from './PeopleFilters';
import {UnsentInvitesNotice} from './UnsentInvitesNotice';

const NO_FILTERS = {status: null, team: null, role: null};

/** Repeats the header's icons as labelled rows, for an organization that has one member. */
function AddPeopleSection({actions}) {
  const {t} = useTranslation('people');
  return (
    <ListSection title={t('addTeam')}>
      {actions.map(({label, ...itemProps}) => (
        <ListItem key={label} title={label} iconColor="accent" {...itemProps} />
      ))}
    </ListSection>
  );
}

export function PeopleScreen({navigation}) {
  const {t} = useTranslation('people');
  const {isHr} = useSession();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [searchText, setSearchText] = useState('');
  const args = {...filters, search: useDebouncedValue(searchText.trim())};
  const query = usePagedQuery('listMembers', args);
  const isFiltered = Object.values(args).some(Boolean);
  const isOnlyMember = !isFiltered && query.items.length === 1;
  const hrActions = [
    {
      icon: 'file-plus',
      label: t('import:title'),
      onlineOnly: true,
      onPress: () => navigation.navigate('PeopleImport'),
    },
    {
      icon: 'user-plus',
      label: t('invite.title'),
      onlineOnly: true,
      onPress: () => navigation.navigate('InviteForm'),
    },
  ];

  function clearFilters() {
    setFilters(NO_FILTERS);
    setSearchText('');
  }

  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      query={query}
      actions={isHr ? hrActions : []}>
      <PagedList
        query={query}
        layout="grid"
        renderItem={member => <MemberCard member={member} />}
        header={
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('searchPlaceholder')}
            />
            <PeopleFilters filters={filters} onChange={setFilters} />
            {isHr && !isFiltered ? <UnsentInvitesNotice /> : null}
          </>
        }
        footer={
          isHr && isOnlyMember ? <AddPeopleSection actions={hrActions} /> : null
        }
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
      />
    </ScreenLayout>
  );
}
