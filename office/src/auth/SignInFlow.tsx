import { startOfficeSignIn, type SignedIn } from '@arengo/contract/accounts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { call } from '../api/client';
import { Callout } from '../components/Callout';
import { useTexts } from '../i18n/language';
import { PasswordReset } from './PasswordReset';
import { SignInFrame } from './SignInFrame';
import { CodeStep, PasswordStep, type Credentials } from './signInSteps';
import { signInTexts } from './texts';

type Step =
  | { name: 'password'; resetFor?: string }
  | { name: 'code'; challengeId: string; credentials: Credentials }
  | { name: 'reset' };

interface SignInFlowProps {
  notice?: ReactNode;
  onSignedIn(session: SignedIn): Promise<unknown>;
}

export function SignInFlow({
  notice,
  onSignedIn,
}: SignInFlowProps): ReactElement {
  const t = useTexts(signInTexts);
  const [step, setStep] = useState<Step>({ name: 'password' });
  const startOver = (): void => setStep({ name: 'password' });

  async function mailCode(credentials: Credentials): Promise<void> {
    const { challenge_id } = await call(startOfficeSignIn, {
      body: credentials,
    });
    setStep({ name: 'code', challengeId: challenge_id, credentials });
  }

  return (
    <SignInFrame>
      {step.name === 'password' && (
        <PasswordStep
          login={step.resetFor}
          notice={
            step.resetFor ? (
              <Callout tone="good">{t.passwordSaved}</Callout>
            ) : (
              notice
            )
          }
          onSubmit={mailCode}
          onForgot={() => setStep({ name: 'reset' })}
        />
      )}
      {step.name === 'code' && (
        <CodeStep
          challengeId={step.challengeId}
          onSignedIn={onSignedIn}
          onResend={() => mailCode(step.credentials)}
          onBack={startOver}
        />
      )}
      {step.name === 'reset' && (
        <PasswordReset
          onDone={(resetFor) => setStep({ name: 'password', resetFor })}
          onBack={startOver}
        />
      )}
    </SignInFrame>
  );
}
