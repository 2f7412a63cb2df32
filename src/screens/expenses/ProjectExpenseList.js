import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, ScreenFooter} from '../../components';
import {isArchivedProject} from '../projects/projectRules';
import {ExpenseFeed} from './ExpenseFeed';

/** The Expenses tab of a project: those of its claims that the member may read. */
export function ProjectExpenseList({project, header}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  return (
    <>
      <ExpenseFeed
        projectId={project.id}
        header={header}
        empty={{
          icon: 'credit-card',
          title: t('list.emptyTitle'),
          message: t('list.emptyProjectMessage'),
        }}
      />
      {isArchivedProject(project) ? null : (
        <ScreenFooter>
          <Button
            icon="plus"
            label={t('list.create')}
            onPress={() =>
              navigation.navigate('ExpenseForm', {projectId: project.id})
            }
          />
        </ScreenFooter>
      )}
    </>
  );
}
