import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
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

export function PeopleScreen({navigation}) {
  const {t} = useTranslation('people');
  const {isHr} = useSession();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [searchText, setSearchText] = useState('');
  const args = {...filters, search: useDebouncedValue(searchText.trim())};
  const query = usePagedQuery('listMembers', args);
  const hrActions = [
    {
      icon: 'file-plus',
      label: t('import:title'),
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
            {isHr ? <UnsentInvitesNotice /> : null}
          </>
        }
        isFiltered={Object.values(args).some(Boolean)}
        onClearFilters={clearFilters}
      />
    </ScreenLayout>
  );
}
