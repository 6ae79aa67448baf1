import { getNewsPicture, uploadNewsPicture } from '@arengo/contract/news';
import { DAY, HOUR, SECOND, after } from '@arengo/contract/time';
import { and, eq, lt, notExists, type SQL } from 'drizzle-orm';
import type { InTransaction } from '../platform/context';
import { receiveUpload } from '../platform/files/receiveUpload';
import { discardFiles, sendStoredFile } from '../platform/files/storage';
import { route } from '../platform/http/route';
import { found, invalidField } from '../platform/refusal';
import type { Sweep } from '../platform/sweeps';
import { newsPictures, newsPosts } from './tables';

const WAITS_FOR_POST_MS = 7 * DAY;
const CACHED_SECONDS = (30 * DAY) / SECOND;

export const uploadNewsPictureRoute = route(
  uploadNewsPicture,
  (context, { request }) =>
    receiveUpload(
      context,
      request,
      { ...uploadNewsPicture.upload, scaleDown: true },
      async (tx, { name: id }) => {
        await tx
          .insert(newsPictures)
          .values({ id, uploaded_at: context.clock.now() });
        return { id };
      },
    ),
);

export const getNewsPictureRoute = route(
  getNewsPicture,
  async (context, { params, reply }) => {
    // Private uploads lie in the same folder, so the name alone opens nothing.
    const { id } = found(
      await context.db
        .select()
        .from(newsPictures)
        .where(eq(newsPictures.id, params.id)),
    );
    const file = await sendStoredFile(context, reply, {
      name: id,
      mime: getNewsPicture.produces,
    });
    reply.header('cache-control', `max-age=${CACHED_SECONDS}, immutable`);
    return file;
  },
);

/** Keeps the picture from being removed until the post that takes it is saved. */
export async function holdPicture(
  { db }: InTransaction,
  id: string,
): Promise<void> {
  const [picture] = await db
    .select()
    .from(newsPictures)
    .where(eq(newsPictures.id, id))
    .for('key share');
  if (!picture) {
    throw invalidField('picture_id', {
      en: 'This picture is no longer stored. Choose it again.',
      it: 'Questa immagine non è più in archivio. Sceglila di nuovo.',
    });
  }
}

async function removeUnused(context: InTransaction, which: SQL): Promise<void> {
  const { db } = context;
  const postsShowingIt = db
    .select({ id: newsPosts.id })
    .from(newsPosts)
    .where(eq(newsPosts.picture_id, newsPictures.id));
  const removed = await db
    .delete(newsPictures)
    .where(and(which, notExists(postsShowingIt)))
    .returning();
  await discardFiles(
    context,
    removed.map(({ id }) => id),
  );
}

export function removePictureIfUnused(
  context: InTransaction,
  id: string,
): Promise<void> {
  return removeUnused(context, eq(newsPictures.id, id));
}

export const pruneNewsPictures: Sweep = {
  name: 'prune news pictures',
  everyMs: HOUR,
  run: (context) =>
    context.db.transaction((db) =>
      removeUnused(
        { ...context, db },
        lt(
          newsPictures.uploaded_at,
          after(context.clock.now(), -WAITS_FOR_POST_MS),
        ),
      ),
    ),
};
