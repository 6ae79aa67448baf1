import { ADMINS } from '@arengo/contract/core';
import { IoShieldCheckmark, IoShieldCheckmarkOutline } from 'react-icons/io5';
import type { Area } from '../area';
import { AuditPage } from './AuditPage';
import { auditTexts } from './texts';

export const auditArea: Area = {
  name: 'audit',
  access: ADMINS,
  texts: auditTexts,
  icon: IoShieldCheckmarkOutline,
  activeIcon: IoShieldCheckmark,
  pages: { '': AuditPage },
};
