import { updateDocument } from '@arengo/contract/documents';
import { eq } from 'drizzle-orm';
import { changesTo } from '../platform/changesTo';
import { route } from '../platform/http/route';
import { found } from '../platform/refusal';
import { findDocument } from './readDocuments';
import { documents } from './tables';

export const updateDocumentRoute = route(
  updateDocument,
  (context, { params, body }) =>
    context.db.transaction(async (db) => {
      const thisDocument = eq(documents.id, params.id);
      const document = found(
        await db.select().from(documents).where(thisDocument).for('update'),
      );
      const changes = changesTo(document, body);
      if (changes) await db.update(documents).set(changes).where(thisDocument);
      return findDocument(db, params.id);
    }),
);
