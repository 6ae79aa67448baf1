import {
  getNotificationStatus,
  listNotices,
  markAllNoticesRead,
  markNoticeRead,
  registerDevice,
  removeDevice,
  sendTestNotice,
} from '@arengo/contract/notifications';
import type { AppDispatch } from '../reducers/store';
import type { PermissionState } from '../services/PushService';
import type { Services } from '../services/Services';
import { itemsOf } from '../utils/itemsOf';
import { baseApi } from './baseApi';
import { mutation, pagedQuery, query } from './definitions';
import { serverClock } from './serverClock';

const STATUS = [{ type: 'Notification', id: 'status' }] as const;

/** Spares a reload of every page for one mark. */
function showAsRead(id: string, dispatch: AppDispatch): void {
  dispatch(
    notificationsApi.util.updateQueryData('notices', undefined, (list) => {
      const notice = itemsOf(list).find((listed) => listed.id === id);
      if (notice) notice.read_at ??= new Date(serverClock.now()).toISOString();
    }),
  );
}

export const notificationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    notices: pagedQuery(build, listNotices, {
      offline: 'essential',
      provides: ['Notification'],
    }),
    noticeStatus: query(build, getNotificationStatus, {
      offline: 'essential',
      provides: STATUS,
    }),
    markNoticeRead: mutation(build, markNoticeRead, {
      invalidates: STATUS,
      onReply: (_status, dispatch, { params }) =>
        showAsRead(params.id, dispatch),
    }),
    markAllNoticesRead: mutation(build, markAllNoticesRead, {
      invalidates: ['Notification'],
    }),
    sendTestNotice: mutation(build, sendTestNotice),
    registerDevice: mutation(build, registerDevice, { invalidates: STATUS }),
    removeDevice: mutation(build, removeDevice, { invalidates: STATUS }),
    // As a query, it is read again on the way back from the system's settings.
    pushPermission: build.query<PermissionState, void>({
      queryFn: async (_request, { extra }) => ({
        data: await (extra as Services).push.permissionState(),
      }),
    }),
  }),
});

export const {
  useMarkAllNoticesReadMutation,
  useNoticesInfiniteQuery,
  useNoticeStatusQuery,
  usePushPermissionQuery,
  useSendTestNoticeMutation,
} = notificationsApi;

export const selectNoticeStatus =
  notificationsApi.endpoints.noticeStatus.select();
export const selectPushPermission =
  notificationsApi.endpoints.pushPermission.select();
