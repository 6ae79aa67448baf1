import { listDocuments } from '@arengo/contract/documents';
import { Link } from '@mui/material';
import type { ReactElement } from 'react';
import { IoAdd, IoDocumentTextOutline } from 'react-icons/io5';
import { usePagedList } from '../../api/hooks';
import { DataTable } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { Paged } from '../../components/Paged';
import { SheetButton } from '../../components/Sheet';
import { EmptyState } from '../../components/states';
import { TwoLines } from '../../components/TwoLines';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { AddDocumentSheet } from './AddDocumentSheet';
import { DocumentActions } from './DocumentActions';
import { documentTexts } from './texts';

export function DocumentsPage(): ReactElement {
  const t = useTexts(documentTexts);
  const format = useFormat();
  const list = usePagedList(listDocuments, { query: {} });
  return (
    <Page
      title={t.area}
      hint={t.hint}
      actions={
        <SheetButton
          color="primary"
          startIcon={<IoAdd aria-hidden />}
          sheet={(close) => <AddDocumentSheet onClose={close} />}
        >
          {t.add}
        </SheetButton>
      }
    >
      <Paged
        list={list}
        empty={
          <EmptyState
            icon={IoDocumentTextOutline}
            title={t.none}
            hint={t.noneHint}
          />
        }
      >
        {(documents) => (
          <DataTable
            label={t.area}
            items={documents}
            columns={[
              {
                heading: t.document,
                cell: ({ title, file_path, type, year }) => (
                  <TwoLines
                    icon={IoDocumentTextOutline}
                    main={
                      <Link href={file_path} download>
                        {title}
                      </Link>
                    }
                    detail={`${t.types[type]} · ${year}`}
                  />
                ),
              },
              {
                heading: t.file,
                minor: true,
                cell: ({ size_bytes, published_at }) =>
                  `${format.fileSize(size_bytes)} · ${format.instant(published_at, 'fullShort')}`,
              },
              {
                heading: t.actions,
                onPhone: 'beside',
                align: 'right',
                cell: (document) => <DocumentActions document={document} />,
              },
            ]}
          />
        )}
      </Paged>
    </Page>
  );
}
