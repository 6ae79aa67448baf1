import type { Endpoint, InputOf } from '@arengo/contract/core';
import type { ReactElement } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { download } from '../api/client';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { TaskButton } from './TaskButton';

interface ExportButtonProps<E extends Endpoint> {
  endpoint: E;
  input: InputOf<E>;
  /** The file's, with no ending. */
  name: string;
}

export function ExportButton<E extends Endpoint>({
  endpoint,
  input,
  name,
}: ExportButtonProps<E>): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <TaskButton
      startIcon={<IoDownloadOutline aria-hidden />}
      run={() => download(endpoint, input, `${name}.csv`)}
    >
      {t.exportCsv}
    </TaskButton>
  );
}
