import {useTranslation} from 'react-i18next';

import {
  BottomSheet,
  Button,
  DateRangeSheet,
  FieldButton,
  useDateRangeLabel,
  useSheet,
} from '../../components';
import {useSession} from '../../store';
import {MemberChooser} from '../people/MemberChooser';
import {ProjectChooser} from '../projects/ProjectChooser';

const RANGE_PRESETS = ['thisWeek', 'nextWeek', 'thisMonth', 'next30Days'];

function ProjectFilter({project, onChange}) {
  const {t} = useTranslation('home');
  const sheet = useSheet();
  return (
    <FieldButton
      label={t('projects:project')}
      text={project?.name ?? t('projects:filters.allProjects')}
      onPress={sheet.open}>
      <ProjectChooser
        {...sheet.props}
        noneLabel={t('projects:filters.allProjects')}
        selectedId={project?.id}
        onSelect={chosen =>
          onChange(chosen && {id: chosen.id, name: chosen.name})
        }
      />
    </FieldButton>
  );
}

function MemberFilter({member, onChange}) {
  const {t} = useTranslation('home');
  const session = useSession();
  const sheet = useSheet();
  return (
    <FieldButton
      label={t('filters.member')}
      text={member?.name ?? t('filters.me')}
      onPress={sheet.open}>
      <MemberChooser
        {...sheet.props}
        title={t('filters.member')}
        noneLabel={t('filters.me')}
        filter={{workReadable: true, status: 'active'}}
        isEligible={({id}) => id !== session.member.id}
        selectedId={member?.id}
        onSelect={chosen =>
          onChange(chosen && {id: chosen.id, name: chosen.displayName})
        }
      />
    </FieldButton>
  );
}

function RangeFilter({range, onChange}) {
  const {t} = useTranslation('home');
  const getRangeLabel = useDateRangeLabel();
  const sheet = useSheet();
  return (
    <FieldButton
      icon="calendar"
      label={t('filters.range')}
      text={range ? getRangeLabel(range) : t('filters.anyDate')}
      onPress={sheet.open}>
      <DateRangeSheet
        {...sheet.props}
        allLabel={t('filters.anyDate')}
        presets={RANGE_PRESETS}
        value={range}
        onChange={onChange}
      />
    </FieldButton>
  );
}

export function FilterSheet({filters, ...sheetProps}) {
  const {t} = useTranslation('home');
  const {isManagerOrAbove, hasDirectReports} = useSession();
  const clearAction = {
    label: t('common:actions.clear'),
    onPress: filters.clear,
  };
  return (
    <BottomSheet
      {...sheetProps}
      title={t('filters.title')}
      action={filters.activeCount > 0 ? clearAction : undefined}
      footer={
        <Button label={t('common:actions.done')} onPress={sheetProps.onClose} />
      }>
      <ProjectFilter
        project={filters.project}
        onChange={project => filters.update({project})}
      />
      {isManagerOrAbove || hasDirectReports ? (
        <MemberFilter
          member={filters.member}
          onChange={member => filters.update({member})}
        />
      ) : null}
      <RangeFilter
        range={filters.range}
        onChange={range => filters.update({range})}
      />
    </BottomSheet>
  );
}
