import { noticesSocket } from '@arengo/contract/notifications';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { baseApi } from '../../api/baseApi';
import { useServices } from '../../context/ServicesContext';
import { useSocket } from '../../hooks/useSocket';
import { useAppDispatch } from '../../hooks/useStore';
import {
  markSeen,
  refreshAfter,
  showInPlaceOfPushes,
  toastOnce,
} from '../../notices/arrivals';
import { kindOf } from '../../notices/kinds';
import { asMessage, keyOf } from '../../notices/messages';
import type { PushMessage } from '../../services/PushService';
import { useNoticeLinks } from './useNoticeLinks';

/** Hears the notices that come while the app runs, over its socket or from the system. */
export function useArrivals(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const { open, isOpen } = useNoticeLinks('outside');

  function receive(message: PushMessage): void {
    const { data } = message;
    if (kindOf(data).showsLive && isOpen(data)) markSeen([keyOf(data)]);
    else void dispatch(toastOnce(message, () => open(data)));
    dispatch(refreshAfter(data));
  }

  useSocket(noticesSocket, {
    onReady: () =>
      dispatch(
        baseApi.util.invalidateTags(['Notification', 'Event', 'Ticket']),
      ),
    onMessage({ notice }) {
      if (AppState.currentState !== 'background')
        return receive(asMessage(notice));
      // The socket can outlast the screen, and nobody would see a toast.
      void dispatch(showInPlaceOfPushes([notice]));
      dispatch(refreshAfter(notice));
    },
  });

  const onPush = useEffectEvent(receive);
  useEffect(() => push.onMessage((message) => onPush(message)), [push]);
}
