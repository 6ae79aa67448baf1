import { problems } from '@arengo/contract/core';
import { Button, Skeleton, Stack, Typography } from '@mui/material';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoCloudOfflineOutline,
  IoCompassOutline,
  IoSearchOutline,
} from 'react-icons/io5';
import { Link } from 'react-router-dom';
import { isProblem } from '../api/ApiError';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import type { Tone } from '../theme/tokens';
import { Disc } from './Disc';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone,
  title,
  hint,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Stack
      spacing={1}
      sx={{ alignItems: 'center', textAlign: 'center', px: 2, py: 6 }}
    >
      <Disc tone={tone} size={64}>
        <Icon />
      </Disc>
      <Typography variant="h2" color="primary" sx={{ mt: 1 }}>
        {title}
      </Typography>
      <Typography color="textSecondary" sx={{ maxWidth: 440, mb: 1 }}>
        {hint}
      </Typography>
      {action}
    </Stack>
  );
}

export function NoMatch(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <EmptyState icon={IoSearchOutline} title={t.noMatch} hint={t.noMatchHint} />
  );
}

export function NotFound(): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <EmptyState
      icon={IoCompassOutline}
      title={t.notFound}
      hint={t.notFoundHint}
      action={
        <Button component={Link} to="/">
          {t.toFirstPage}
        </Button>
      }
    />
  );
}

export function LoadingState({ rows = 4 }: { rows?: number }): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Stack spacing={1.5} role="progressbar" aria-label={t.loading}>
      {Array.from({ length: rows }, (_, row) => (
        <Skeleton key={row} variant="rounded" height={72} />
      ))}
    </Stack>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: Error;
  onRetry(): void;
}): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <div role="alert">
      <EmptyState
        icon={IoCloudOfflineOutline}
        tone="bad"
        title={t.loadFailed}
        hint={error.message}
        action={<Button onClick={onRetry}>{t.retry}</Button>}
      />
    </div>
  );
}

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  /** Waits for the server in place of showing what was read before, as the start of a form must. */
  fresh?: boolean;
  rows?: number;
  children(data: Data): ReactNode;
}

/** Shows a read's data, or why there is none yet. */
export function Loaded<Data>({
  query: { data, error, refetch, isFetchedAfterMount },
  fresh,
  rows,
  children,
}: LoadedProps<Data>): ReactNode {
  if (fresh && !isFetchedAfterMount) return <LoadingState rows={rows} />;
  if (isProblem(error, problems.not_found)) return <NotFound />;
  if (data !== undefined) return children(data);
  if (!error) return <LoadingState rows={rows} />;
  // The only input that reaches a read unchecked is the id in the page's address.
  if (isProblem(error, problems.invalid_input)) return <NotFound />;
  return <ErrorState error={error} onRetry={() => void refetch()} />;
}
