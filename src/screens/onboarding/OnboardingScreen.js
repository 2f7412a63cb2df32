import {useTranslation} from 'react-i18next';

import {ScreenLayout, SegmentedControl, useSheet} from '../../components';
import {useSession} from '../../store';
import {AssignSheet} from './AssignSheet';
import {OwnedStepList} from './OwnedStepList';
import {ProgressList} from './ProgressList';
import {TemplateList} from './TemplateList';

/** The first name is the default segment. */
function listSegmentNames({isHr, hasDirectReports}) {
  if (isHr) {
    return ['people', 'steps', 'templates'];
  }
  return hasDirectReports ? ['steps', 'people'] : ['steps'];
}

export function OnboardingScreen({route, navigation}) {
  const {t} = useTranslation('onboarding');
  const session = useSession();
  // The payload is the template to prefill, if any.
  const assignSheet = useSheet();
  const segmentNames = listSegmentNames(session);
  const segment =
    segmentNames.find(name => name === route.params?.segment) ??
    segmentNames[0];
  const openTemplateForm = () => navigation.navigate('OnboardingTemplateForm');
  const openAssignSheet = () => assignSheet.open();

  const tabs =
    segmentNames.length > 1 ? (
      <SegmentedControl
        segments={segmentNames.map(value => ({
          value,
          label: t(`segments.${value}`),
        }))}
        value={segment}
        onChange={value => navigation.setParams({segment: value})}
      />
    ) : null;
  const addAction =
    segment === 'templates'
      ? {label: t('templates.create'), onPress: openTemplateForm}
      : {label: t('assign.title'), onPress: openAssignSheet};

  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      tabs={tabs}
      actions={[
        session.isHr && {icon: 'plus', onlineOnly: true, ...addAction},
      ]}>
      {segment === 'steps' ? <OwnedStepList /> : null}
      {segment === 'people' ? (
        <ProgressList
          onAssign={openAssignSheet}
          onCreateTemplate={openTemplateForm}
        />
      ) : null}
      {segment === 'templates' ? (
        <TemplateList onCreate={openTemplateForm} onAssign={assignSheet.open} />
      ) : null}
      <AssignSheet {...assignSheet.props} template={assignSheet.payload} />
    </ScreenLayout>
  );
}
