import type { Thread } from '@arengo/contract/community';
import type { UnknownAction } from '@reduxjs/toolkit';
import { communityApi } from '../../api/community.api';

/** Gives the thread's screen a copy to show at once, also offline. */
export function seedThread(thread: Thread): UnknownAction {
  const arg = { params: { id: thread.id } };
  return communityApi.util.upsertQueryEntries([
    { endpointName: 'thread', arg, value: thread },
  ]);
}
