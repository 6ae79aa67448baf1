import { selectNoticeStatus } from '../../api/notifications.api';
import { useAppSelector } from '../../hooks/useStore';

export function useUnreadCount(): number {
  return useAppSelector((state) => selectNoticeStatus(state).data?.unread ?? 0);
}
