import type { InputOf, ReplyOf } from '@arengo/contract/core';
import type {
  previewCancellation,
  previewMessage,
} from '@arengo/contract/events';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../api/hooks';

type Preview = typeof previewCancellation | typeof previewMessage;

/** What a draft would send, or nothing while it could not be sent. */
export function useDraftPreview<E extends Preview>(
  endpoint: E,
  draft: InputOf<E> & { body: object },
): UseQueryResult<ReplyOf<E>> | undefined {
  const enabled = endpoint.body.safeParse(draft.body).success;
  const preview = useRead(endpoint, draft, {
    enabled,
    placeholderData: keepPreviousData,
  });
  return enabled ? preview : undefined;
}
