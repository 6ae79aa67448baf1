import { AFRESH } from '../../api/definitions';
import {
  notificationsApi,
  selectPushPermission,
} from '../../api/notifications.api';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PermissionState } from '../../services/PushService';

interface PushPermission {
  state?: PermissionState;
  /** Shows the system's question. Explain it first. */
  ask(): Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  return {
    state: useAppSelector((state) => selectPushPermission(state).data),
    async ask() {
      await push.requestPermission();
      await dispatch(
        notificationsApi.endpoints.pushPermission.initiate(undefined, AFRESH),
      );
    },
  };
}
