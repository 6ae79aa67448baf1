import { publishDocument } from '@arengo/contract/documents';
import { receiveUpload } from '../platform/files/receiveUpload';
import { discardFiles } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { findDocument } from './readDocuments';
import { documents } from './tables';

export const publishDocumentRoute = route(
  publishDocument,
  (context, { request, newId }) =>
    receiveUpload(
      context,
      request,
      publishDocument.upload,
      async (db, { name, sizeBytes, fields }) => {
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
