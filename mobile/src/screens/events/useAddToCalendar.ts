import { getEventCalendar } from '@arengo/contract/events';
import { callApi } from '../../api/callApi';
import { shareFile } from '../../helpers/shareFile';
import { useAppDispatch } from '../../hooks/useStore';
import type { EventOutline } from '../../utils/events';

/** Shares the entry that the mails carry too, so a calendar keeps one and updates it. */
export function useAddToCalendar({
  id,
  title,
}: EventOutline): () => Promise<void> {
  const dispatch = useAppDispatch();
  return async () =>
    shareFile({
      title,
      type: 'ics',
      content: await dispatch(callApi(getEventCalendar, { params: { id } })),
    });
}
