import { documentProblems, publishDocument } from '@arengo/contract/documents';
import { readFile } from 'node:fs/promises';
import { receiveUpload } from '../platform/files/receiveUpload';
import { discardFiles, pathOf } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { Refusal } from '../platform/refusal';
import { findDocument } from './readDocuments';
import { documents } from './tables';

/** A download that broke off starts like any PDF, but has no end mark after its last object. */
function checkWhole(pdf: Buffer): void {
  if (pdf.lastIndexOf('%%EOF') <= pdf.lastIndexOf('endobj'))
    throw new Refusal(documentProblems.pdf_cut_short);
}

export const publishDocumentRoute = route(
  publishDocument,
  (context, { request, newId }) =>
    receiveUpload(
      context,
      request,
      publishDocument.upload,
      async (db, { name, sizeBytes, fields }) => {
        checkWhole(await readFile(pathOf(context, name)));
        const id = newId();
        const [created] = await db
          .insert(documents)
          .values({
            ...fields,
            id,
            stored_name: name,
            size_bytes: sizeBytes,
            published_at: context.clock.now(),
          })
          .onConflictDoNothing()
          .returning();
        if (!created) await discardFiles({ ...context, db }, [name]);
        return findDocument(db, id);
      },
    ),
);
