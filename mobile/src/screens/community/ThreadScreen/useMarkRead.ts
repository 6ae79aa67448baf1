import { useEffect } from 'react';
import { useMarkThreadReadMutation } from '../../../api/community.api';

/** On arriving and on leaving. Doing it at each reply would bring a new notice with each. */
export function useMarkRead(id: string, isReading: boolean): void {
  const [markRead] = useMarkThreadReadMutation();
  useEffect(() => {
    if (!isReading) return;
    const mark = (): void => void markRead({ params: { id } });
    mark();
    return mark;
  }, [id, isReading, markRead]);
}
