import { getMe } from '@arengo/contract/accounts';
import { getMovement } from '@arengo/contract/movement';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '../api/hooks';
import { queryClient } from '../api/queryClient';
import { SessionCover } from '../auth/SessionCover';
import { ErrorState } from '../components/states';
import { Frame } from './Frame';
import { OfficeContext } from './OfficeContext';
import { Splash } from './Splash';

/** No page shows before the roles and the time zone that it depends on are known. */
export function OfficeLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const me = useRead(getMe, {});
  const movement = useRead(getMovement, {});
  const error = me.error ?? movement.error;
  const notReady = error ? (
    <ErrorState
      error={error}
      onRetry={() => void queryClient.invalidateQueries()}
    />
  ) : (
    <Splash />
  );
  return (
    <>
      {me.data && movement.data ? (
        <OfficeContext value={{ me: me.data, movement: movement.data }}>
          <Frame>{children}</Frame>
        </OfficeContext>
      ) : (
        notReady
      )}
      <SessionCover personId={me.data?.id} />
    </>
  );
}
