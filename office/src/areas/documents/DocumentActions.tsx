import {
  documentFieldsSchema,
  getDocument,
  removeDocument,
  updateDocument,
  type PublishedDocument,
} from '@arengo/contract/documents';
import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { call } from '../../api/client';
import { useWrite } from '../../api/hooks';
import { SheetButton } from '../../components/Sheet';
import { ConfirmSheet, FormSheet } from '../../forms/FormSheet';
import { useSharedEdit } from '../../forms/useSharedEdit';
import { commonTexts } from '../../i18n/commonTexts';
import { useTexts } from '../../i18n/language';
import { DocumentFields } from './DocumentFields';
import { documentTexts } from './texts';

interface DocumentProps {
  document: PublishedDocument;
}

function EditSheet({
  document,
  onClose,
}: DocumentProps & { onClose(): void }): ReactElement {
  const t = useTexts(documentTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const params = { id: document.id };
  const { changesIn, ...editing } = useSharedEdit({
    record: document,
    schema: documentFieldsSchema,
    toForm: ({ type, title, year }) => ({ type, title, year: String(year) }),
    reload: () => call(getDocument, { params }),
  });
  return (
    <FormSheet
      {...editing}
      title={t.editTitle}
      hint={t.editHint}
      submit={common.save}
      done={common.saved}
      onSubmit={(values) =>
        write(updateDocument, { params, body: changesIn(values) })
      }
      onClose={onClose}
    >
      <DocumentFields />
    </FormSheet>
  );
}

export function DocumentActions({ document }: DocumentProps): ReactElement {
  const t = useTexts(documentTexts);
  const common = useTexts(commonTexts);
  const write = useWrite();
  const { id, title, year } = document;
  return (
    <Stack
      direction={{ sm: 'row' }}
      spacing={0.5}
      sx={{ justifyContent: 'flex-end' }}
    >
      <SheetButton
        size="small"
        sheet={(close) => <EditSheet document={document} onClose={close} />}
      >
        {common.edit}
      </SheetButton>
      <SheetButton
        size="small"
        variant="text"
        color="error"
        sheet={(close) => (
          <ConfirmSheet
            title={t.removeTitle}
            hint={t.removeHint(title, year)}
            submit={t.remove}
            done={t.removed}
            onSubmit={() => write(removeDocument, { params: { id } })}
            onClose={close}
            danger
          />
        )}
      >
        {t.remove}
      </SheetButton>
    </Stack>
  );
}
