import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {IconButton, ListItem, PagedList} from '../../components';
import {usePagedQuery} from '../../store';

export function TemplateList({onCreate, onAssign}) {
  const {t} = useTranslation('onboarding');
  const navigation = useNavigation();
  const query = usePagedQuery('listOnboardingTemplates', {});

  return (
    <PagedList
      query={query}
      renderItem={template => (
        <ListItem
          icon="clipboard"
          title={template.name}
          subtitle={t('templates.stepCount', {count: template.steps.length})}
          onPress={() =>
            navigation.navigate('OnboardingTemplateForm', {
              templateId: template.id,
            })
          }
          control={
            <IconButton
              icon="user-plus"
              color="accent"
              label={t('templates.assign', {name: template.name})}
              onlineOnly
              onPress={() => onAssign(template)}
            />
          }
        />
      )}
      empty={{
        icon: 'clipboard',
        title: t('templates.emptyTitle'),
        message: t('templates.emptyMessage'),
        action: {
          label: t('templates.create'),
          onPress: onCreate,
          onlineOnly: true,
        },
      }}
    />
  );
}
