import {AuditLogScreen} from './AuditLogScreen';
import {DataExportScreen} from './DataExportScreen';

export const routes = [
  {name: 'AuditLog', component: AuditLogScreen, path: 'audit-log'},
  {name: 'DataExport', component: DataExportScreen, path: 'export'},
];
