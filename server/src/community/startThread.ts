import {
  startThread,
  startThreadWithPicture,
  type NewThread,
} from '@arengo/contract/community';
import { HOUR } from '@arengo/contract/time';
import type { InTransaction } from '../platform/context';
import { pictureRatio } from '../platform/files/pictures';
import { receiveUpload } from '../platform/files/receiveUpload';
import { discardFiles, pathOf } from '../platform/files/storage';
import type { Caller } from '../platform/http/access';
import { route, type Answer } from '../platform/http/route';
import { spend } from '../platform/rateLimit';
import { checkRight, spendPost } from './postingRight';
import { readThread } from './readThreads';
import { posts } from './tables';

// A refused picture uses none of the hour's posts, yet costs as much to read.
const PICTURES = { name: 'thread pictures', allowed: 30, perMs: HOUR };

interface Draft extends NewThread {
  id: string;
  image_path?: string;
  image_ratio?: number;
}

async function addThread(
  context: InTransaction,
  caller: Caller,
  draft: Draft,
): Answer<typeof startThread> {
  const { db, clock } = context;
  if (await spendPost(context, caller.id, draft.id)) {
    const now = clock.now();
    await db.insert(posts).values({
      ...draft,
      author_id: caller.id,
      created_at: now,
      last_activity_at: now,
    });
  } else {
    await discardFiles(context, [draft.image_path ?? null]);
  }
  return readThread(db, caller, draft.id);
}

export const startThreadRoutes = [
  route(startThread, (context, { caller, body, newId }) =>
    context.db.transaction((db) =>
      addThread({ ...context, db }, caller, { ...body, id: newId() }),
    ),
  ),

  route(startThreadWithPicture, async (context, { caller, request, newId }) => {
    const id = newId();
    // Asked early too, so that no picture is scaled for someone who can't post it.
    await checkRight(context, caller.id, id);
    await spend(context, PICTURES, caller.id);
    const rules = { ...startThreadWithPicture.upload, scaleDown: true };
    return receiveUpload(context, request, rules, async (db, picture) =>
      addThread({ ...context, db }, caller, {
        ...picture.fields,
        id,
        image_path: picture.name,
        image_ratio: await pictureRatio(pathOf(context, picture.name)),
      }),
    );
  }),
];
