import {useTranslation} from 'react-i18next';

import {PageHeading, useFormatters} from '../../components';
import {useSession} from '../../store';

// The greeting follows the phone's clock, since it is about where the person is.
function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({setup}) {
  const {t} = useTranslation('home');
  const {member, organization} = useSession();
  const {formatDateTitle, today} = useFormatters();
  const [name] = member.displayName.split(' ');

  if (setup && !setup.hasColleagues && !setup.hasProjects) {
    return (
      <PageHeading
        title={t('greeting.welcome', {name})}
        subtitle={t('setup.subtitle', {organization: organization.name})}
      />
    );
  }
  return (
    <PageHeading
      title={t(`greeting.${getPartOfDay()}`, {name})}
      subtitle={formatDateTitle(today, 'weekdayLong')}
    />
  );
}
