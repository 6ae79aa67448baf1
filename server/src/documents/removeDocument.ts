import { removeDocument } from '@arengo/contract/documents';
import { eq } from 'drizzle-orm';
import { discardFiles } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { documents } from './tables';

export const removeDocumentRoute = route(
  removeDocument,
  (context, { params }) =>
    context.db.transaction(async (db) => {
      const [removed] = await db
        .delete(documents)
        .where(eq(documents.id, params.id))
        .returning();
      if (removed)
        await discardFiles({ ...context, db }, [removed.stored_name]);
    }),
);
