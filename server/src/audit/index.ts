import type { Feature } from '../platform/feature';
import { listAuditEntriesRoute } from './listAuditEntries';

export const auditFeature: Feature = { routes: [listAuditEntriesRoute] };
