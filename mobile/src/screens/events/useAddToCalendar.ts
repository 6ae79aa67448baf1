import { fillPath } from '@arengo/contract/core';
import { getEventCalendar } from '@arengo/contract/events';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { callApi } from '../../api/callApi';
import { serverUrl } from '../../helpers/links';
import { shareFile } from '../../helpers/shareFile';
import { useAppDispatch } from '../../hooks/useStore';
import type { EventOutline } from '../../utils/events';

/** Opens the entry that the mails carry too, so a calendar keeps one and updates it. */
export function useAddToCalendar({
  id,
  title,
}: EventOutline): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  // Calendar is not in an iPhone's share sheet, but the browser offers it for this address.
  if (Platform.OS === 'ios')
    return () => openURL(serverUrl(fillPath(getEventCalendar.path, { id })));
  return async () =>
    shareFile({
      title,
      type: 'ics',
      content: await dispatch(callApi(getEventCalendar, { params: { id } })),
    });
}
