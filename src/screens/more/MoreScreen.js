import {useTranslation} from 'react-i18next';

import {
  ListItem,
  ListSection,
  MemberAvatar,
  ScreenLayout,
  useEnums,
} from '../../components';
import {useSession} from '../../store';
import {joinDetails} from '../../utils/joinDetails';
import {listMenuSections} from './menu';

export function MoreScreen({navigation}) {
  const {t} = useTranslation('more');
  const {getEnumLabel} = useEnums();
  const {member, organization} = useSession();

  return (
    <ScreenLayout variant="tab" title={t('title')}>
      <ListSection>
        <ListItem
          title={member.displayName}
          subtitle={joinDetails(
            getEnumLabel('role', member.role),
            organization.name,
          )}
          leading={<MemberAvatar name={member.displayName} size="large" />}
          onPress={() =>
            navigation.navigate('MemberProfile', {memberId: member.id})
          }
        />
      </ListSection>
      {listMenuSections(member.role).map(section => (
        <ListSection key={section.name} title={t(`sections.${section.name}`)}>
          {section.items.map(({routeName, icon}) => (
            <ListItem
              key={routeName}
              icon={icon}
              title={t(`items.${routeName}`)}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </ListSection>
      ))}
    </ScreenLayout>
  );
}
