import type { ReactNode } from 'react';
import { useShownQuery, type ShownQuery } from '../../hooks/useShownQuery';
import { ErrorState } from '../feedback/ErrorState';
import { Skeleton } from '../feedback/Skeleton';

interface Props<Data> {
  query: ShownQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its skeleton, or its error with Retry. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton shape="page" />,
  children,
}: Props<Data>): ReactNode {
  const data = useShownQuery(query);
  if (data !== undefined) return children(data);
  if (!query.error || query.isFetching) return skeleton;
  return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
}
