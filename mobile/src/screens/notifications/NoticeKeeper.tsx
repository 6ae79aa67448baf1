import { useEffect, type ReactElement } from 'react';
import {
  useNoticesInfiniteQuery,
  useNoticeStatusQuery,
  usePushPermissionQuery,
} from '../../api/notifications.api';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { syncDeviceToken } from '../../notices/deviceToken';
import { useArrivals } from './useArrivals';
import { useTaps } from './useTaps';

export function NoticeKeeper(): ReactElement | null {
  const user = useUser();
  useTaps();
  return user && <WhileSignedIn key={user.id} />;
}

/** Keeps the inbox, its count and the permission loaded, whichever screens are opened. */
function WhileSignedIn(): null {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  useNoticesInfiniteQuery();
  useNoticeStatusQuery();
  usePushPermissionQuery();
  useArrivals();
  useEffect(
    () => push.onTokenChange(() => void dispatch(syncDeviceToken())),
    [dispatch, push],
  );
  return null;
}
