import type { SignedIn } from '@arengo/contract/accounts';
import { Dialog } from '@mui/material';
import { useSyncExternalStore, type ReactElement } from 'react';
import { sessionToken } from '../api/client';
import { queryClient } from '../api/queryClient';
import { Callout } from '../components/Callout';
import { useTexts } from '../i18n/language';
import { SignInFlow } from './SignInFlow';
import { signInTexts } from './texts';

/** Hides the office when its session ends. The same person finds it again as they left it. */
export function SessionCover({
  personId,
}: {
  personId?: string;
}): ReactElement {
  const t = useTexts(signInTexts);
  const token = useSyncExternalStore(sessionToken.subscribe, sessionToken.get);

  async function resume(session: SignedIn): Promise<void> {
    sessionToken.set(session.token);
    await (session.user.id === personId
      ? queryClient.invalidateQueries()
      : queryClient.resetQueries());
  }

  return (
    <Dialog
      open={token === null}
      fullScreen
      transitionDuration={0}
      slotProps={{ paper: { 'aria-label': t.signIn } }}
    >
      <SignInFlow
        notice={<Callout tone="info">{t.sessionEnded}</Callout>}
        onSignedIn={resume}
      />
    </Dialog>
  );
}
