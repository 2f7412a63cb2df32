import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  Card,
  DetailRow,
  ListItem,
  ListSection,
  MemberAvatar,
  Row,
  Stack,
  StatusLabel,
  Text,
  useEnums,
  useFormatters,
} from '../../components';

export function MemberHeader({member}) {
  return (
    <Card>
      <Row gap="lg">
        <MemberAvatar name={member.displayName} size="xlarge" decorative />
        <Stack gap="xs" style={styles.texts}>
          <Text variant="tabTitle">{member.displayName}</Text>
          {member.email ? (
            <Text variant="secondary" selectable>
              {member.email}
            </Text>
          ) : null}
          <StatusLabel kind="memberStatus" value={member.status} />
        </Stack>
      </Row>
    </Card>
  );
}

function ColleagueRow({memberId, name, relation}) {
  const navigation = useNavigation();
  return (
    <ListItem
      title={name}
      subtitle={relation}
      leading={<MemberAvatar name={name} decorative />}
      onPress={() => navigation.push('MemberProfile', {memberId})}
    />
  );
}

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
          relation={t('profile.manager')}
        />
      ) : (
        <DetailRow label={t('fields.manager')} value={null} />
      )}
      {member.delegateId ? (
        <ColleagueRow
          memberId={member.delegateId}
          name={member.delegateName}
          relation={t('profile.delegate')}
        />
      ) : null}
    </ListSection>
  );
}

const styles = StyleSheet.create({texts: {flex: 1}});
