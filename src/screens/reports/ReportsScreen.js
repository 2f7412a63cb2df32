import {useTranslation} from 'react-i18next';

import {ScreenLayout, SegmentedControl, useAction} from '../../components';
import {useServices} from '../../services/device/ServicesContext';
import {useFileDownload, useSession} from '../../store';
import {ExpenseReport} from './ExpenseReport';
import {HeadcountReport} from './HeadcountReport';
import {HoursReport} from './HoursReport';
import {LeaveReport} from './LeaveReport';
import {ReportFilters} from './ReportFilters';
import {useReportFilters} from './useReportFilters';

const REPORTS = {
  hours: {Content: HoursReport, exportOperation: 'exportHoursReport'},
  leave: {Content: LeaveReport, exportOperation: 'exportLeaveReport'},
  expenses: {Content: ExpenseReport, exportOperation: 'exportExpenseReport'},
  headcount: {
    Content: HeadcountReport,
    exportOperation: 'exportHeadcountReport',
  },
};

export function ReportsScreen({route, navigation}) {
  const {t} = useTranslation('reports');
  const {isHr, hasDirectReports} = useSession();
  const {share} = useServices();
  const downloadFile = useFileDownload();
  // Without direct reports, a person's headcount would always be 1.
  const names = Object.keys(REPORTS).filter(
    name => name !== 'headcount' || isHr || hasDirectReports,
  );
  const name = names.includes(route.params?.report)
    ? route.params.report
    : 'hours';
  const filters = useReportFilters(name);
  const {Content, exportOperation} = REPORTS[name];

  const [shareReport, isSharing] = useAction(async () => {
    const {args} = filters;
    const file = await downloadFile({
      operation: exportOperation,
      args,
      name: `${name}-${args.from}-${args.to}.csv`,
      type: 'text/csv',
    });
    await share.shareFile(file, {title: t(`names.${name}`)});
  });

  const tabs = (
    <SegmentedControl
      segments={names.map(value => ({value, label: t(`names.${value}`)}))}
      value={name}
      onChange={report => navigation.setParams({report})}
    />
  );

  return (
    <ScreenLayout
      title={t('title')}
      scroll={false}
      tabs={tabs}
      actions={[
        {
          icon: 'share',
          label: t('share'),
          onlineOnly: true,
          disabled: isSharing,
          onPress: shareReport,
        },
      ]}>
      <Content header={<ReportFilters filters={filters} />} filters={filters} />
    </ScreenLayout>
  );
}
