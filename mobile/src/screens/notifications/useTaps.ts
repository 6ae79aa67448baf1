import { useEffect, useEffectEvent, useRef } from 'react';
import { selectNoticeStatus } from '../../api/notifications.api';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { refreshAfter } from '../../notices/arrivals';
import { markRead } from '../../notices/markRead';
import type { MessageData } from '../../services/PushService';
import { useNoticeLinks } from './useNoticeLinks';

/** Follows taps on the system's notifications. */
export function useTaps(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const { open } = useNoticeLinks('outside');
  const isSignedIn = useUser() !== null;
  const sessionProvedAt = useAppSelector(
    (state) => selectNoticeStatus(state).fulfilledTimeStamp,
  );
  // The session may have ended while the app was closed. A tap then outlasts the sign-in.
  const unproved = useRef<MessageData>(null);

  const onTap = useEffectEvent((data: MessageData) => {
    unproved.current = data;
    dispatch(refreshAfter(data));
    open(data);
  });
  const onSessionChange = useEffectEvent(() => {
    if (!unproved.current) return;
    if (isSignedIn) void dispatch(markRead(unproved.current));
    else open(unproved.current);
  });

  useEffect(() => onSessionChange(), [isSignedIn]);
  useEffect(() => {
    if (sessionProvedAt) unproved.current = null;
  }, [sessionProvedAt]);
  useEffect(() => push.onTap(({ data }) => onTap(data)), [push]);
}
