import {useTranslation} from 'react-i18next';

import {
  DetailRow,
  ListSection,
  useEnums,
  useFormatters,
} from '../../components';
import {ColleagueRow} from './ColleagueRow';

/** The server omits the dates that the reader may not see. */
export function MemberDetails({member}) {
  const {t} = useTranslation('people');
  const {getEnumLabel} = useEnums();
  const {formatDate} = useFormatters();

  return (
    <ListSection>
      <DetailRow
        label={t('fields.role')}
        value={getEnumLabel('role', member.role)}
      />
      <DetailRow label={t('fields.team')} value={member.team} />
      {member.hireDate ? (
        <DetailRow
          label={t('fields.hireDate')}
          value={formatDate(member.hireDate, 'full')}
        />
      ) : null}
      {member.endDate ? (
        <DetailRow
          label={t('fields.endDate')}
          value={formatDate(member.endDate, 'full')}
        />
      ) : null}
      {member.managerId ? (
        <ColleagueRow
          memberId={member.managerId}
          name={member.managerName}
          subtitle={t('profile.manager')}
        />
      ) : (
        <DetailRow label={t('fields.manager')} value={null} />
      )}
      {member.delegateId ? (
        <ColleagueRow
          memberId={member.delegateId}
          name={member.delegateName}
          subtitle={t('profile.delegate')}
        />
      ) : null}
    </ListSection>
  );
}
