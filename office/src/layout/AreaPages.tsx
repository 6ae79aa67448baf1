import { EDITORS } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { IoLockClosedOutline } from 'react-icons/io5';
import { Route, Routes } from 'react-router-dom';
import type { Area } from '../areas/area';
import { EmptyState, NotFound } from '../components/states';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { useMay } from './OfficeContext';

export function AreaPages({ area }: { area: Area }): ReactElement {
  const t = useTexts(commonTexts);
  const may = useMay();
  if (!may(area.access)) {
    return (
      <EmptyState
        icon={IoLockClosedOutline}
        title={may(EDITORS) ? t.notAllowed : t.noOfficeRole}
        hint={t.notAllowedHint}
      />
    );
  }
  return (
    <Routes>
      {Object.entries(area.pages).map(([path, AreaPage]) => (
        <Route key={path} path={path} element={<AreaPage />} />
      ))}
      <Route path="*" element={<NotFound />} />
    </Routes>
  );
}
