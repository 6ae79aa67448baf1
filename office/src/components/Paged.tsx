import { Button, Stack } from '@mui/material';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { PagedList } from '../api/hooks';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { Callout } from './Callout';
import { Card } from './Panel';
import { ErrorState, LoadingState, NoMatch } from './states';

/** Presses itself when it scrolls into view. */
function ShowMore({ isFetching, loadMore }: PagedList<unknown>): ReactElement {
  const t = useTexts(commonTexts);
  const button = useRef<HTMLButtonElement>(null);
  useEffect(() => {
    if (isFetching || !button.current) return undefined;
    const observer = new IntersectionObserver(
      ([entry]) => entry?.isIntersecting && loadMore(),
    );
    observer.observe(button.current);
    return () => observer.disconnect();
  }, [isFetching, loadMore]);
  return (
    <Button
      ref={button}
      color="secondary"
      loading={isFetching}
      onClick={loadMore}
      sx={{ alignSelf: 'center', overflowAnchor: 'none' }}
    >
      {t.showMore}
    </Button>
  );
}

interface PagedProps<Item> {
  list: PagedList<Item>;
  /** What was searched for, so that no match is not taken for an empty list. */
  searched?: string;
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

/** A list that grows as it scrolls, with its loading, empty and error states. */
export function Paged<Item>({
  list,
  searched,
  empty,
  children,
}: PagedProps<Item>): ReactElement {
  const t = useTexts(commonTexts);
  const { items, error, retry } = list;
  if (!items)
    return error ? (
      <ErrorState error={error} onRetry={retry} />
    ) : (
      <LoadingState />
    );
  return (
    <Stack spacing={2}>
      {items.length > 0 ? (
        children(items)
      ) : (
        <Card>{searched ? <NoMatch /> : empty}</Card>
      )}
      {error && (
        <Callout
          tone="bad"
          action={
            <Button variant="text" color="error" size="small" onClick={retry}>
              {t.retry}
            </Button>
          }
        >
          {error.message}
        </Callout>
      )}
      {!error && list.hasMore && <ShowMore {...list} />}
    </Stack>
  );
}
