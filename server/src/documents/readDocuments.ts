import { fileNameOf, fillPath } from '@arengo/contract/core';
import {
  getDocument,
  getDocumentFile,
  listDocuments,
} from '@arengo/contract/documents';
import { eq } from 'drizzle-orm';
import type { Db } from '../platform/database/connection';
import { keyset } from '../platform/database/keyset';
import { sendStoredFile } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { documents, type DocumentRow } from './tables';

type ShownDocument = DocumentRow & { file_path: string };

function showDocument(document: DocumentRow): ShownDocument {
  return { ...document, file_path: fillPath(getDocumentFile.path, document) };
}

export async function findDocument(db: Db, id: string): Promise<ShownDocument> {
  return showDocument(
    found(await db.select().from(documents).where(eq(documents.id, id))),
  );
}

export const readDocumentsRoutes = [
  route(listDocuments, async ({ db }, { query }) => {
    const { type_rank, year, published_at, id } = documents;
    const paging = keyset(query, 'desc', [type_rank, year, published_at, id]);
    const rows = await db
      .select()
      .from(documents)
      .where(paging.after)
      .orderBy(...paging.order)
      .limit(paging.limit);
    return paging.page(rows.map(showDocument), (row) => [
      row.type_rank,
      row.year,
      row.published_at,
      row.id,
    ]);
  }),

  route(getDocument, ({ db }, { params }) => findDocument(db, params.id)),

  route(getDocumentFile, async (context, { params, reply }) => {
    const { stored_name, title } = await findDocument(context.db, params.id);
    return sendStoredFile(context, reply, {
      name: stored_name,
      mime: getDocumentFile.produces,
      saveAs: fileNameOf(title, 'pdf'),
    });
  }),
];
