import {
  finishOfficeSignIn,
  startOfficeSignIn,
  type SignedIn,
} from '@arengo/contract/accounts';
import type { InputOf } from '@arengo/contract/core';
import { Button } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { call } from '../api/client';
import { TaskButton } from '../components/TaskButton';
import { Page } from '../components/Page';
import { Row } from '../components/Row';
import { TextField } from '../forms/fields';
import { Form, FormButtons } from '../forms/Form';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useTexts } from '../i18n/language';
import { CodeField, PasswordField } from './secretFields';
import { signInTexts } from './texts';

export type Credentials = InputOf<typeof startOfficeSignIn>['body'];

interface PasswordStepProps {
  login?: string;
  notice?: ReactNode;
  onSubmit(credentials: Credentials): Promise<void>;
  onForgot(): void;
}

export function PasswordStep({
  login = '',
  notice,
  onSubmit,
  onForgot,
}: PasswordStepProps): ReactElement {
  const t = useTexts(signInTexts);
  const form = useSchemaForm(startOfficeSignIn.body, { login, password: '' });
  return (
    <Page title={t.signIn} hint={t.signInHint}>
      {notice}
      <Form form={form} onSubmit={onSubmit}>
        <TextField
          name="login"
          label={t.login}
          inputMode="email"
          autoComplete="username"
          autoFocus
        />
        <PasswordField label={t.password} autoComplete="current-password" />
        <FormButtons submit={t.proceed} />
      </Form>
      <Button variant="text" size="small" onClick={onForgot} sx={{ my: -1 }}>
        {t.forgot}
      </Button>
    </Page>
  );
}

export function CodeLinks({
  onResend,
  onBack,
}: {
  onResend(): Promise<unknown>;
  onBack(): void;
}): ReactElement {
  const t = useTexts(signInTexts);
  const notify = useNotify();
  return (
    <Row justify="center" spacing={0} wrap>
      <TaskButton
        variant="text"
        color="primary"
        size="small"
        run={() => onResend().then(() => notify(t.resent))}
      >
        {t.resend}
      </TaskButton>
      <Button variant="text" size="small" onClick={onBack}>
        {t.backToSignIn}
      </Button>
    </Row>
  );
}

interface CodeStepProps {
  challengeId: string;
  onSignedIn(session: SignedIn): Promise<unknown>;
  onResend(): Promise<void>;
  onBack(): void;
}

export function CodeStep({
  challengeId,
  onSignedIn,
  ...links
}: CodeStepProps): ReactElement {
  const t = useTexts(signInTexts);
  const form = useSchemaForm(finishOfficeSignIn.body.pick({ code: true }), {
    code: '',
  });
  return (
    <Page title={t.checkMail} hint={t.codeHint}>
      <Form
        form={form}
        onSubmit={({ code }) =>
          call(finishOfficeSignIn, {
            body: { challenge_id: challengeId, code },
          }).then(onSignedIn)
        }
      >
        <CodeField />
        <FormButtons submit={t.signIn} />
      </Form>
      <CodeLinks {...links} />
    </Page>
  );
}
