import {
  requestPasswordReset,
  resetPassword,
  signOut,
} from '@arengo/contract/accounts';
import type { InputOf } from '@arengo/contract/core';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { call } from '../api/client';
import { Page } from '../components/Page';
import { TextField } from '../forms/fields';
import { Form, FormButtons } from '../forms/Form';
import { useSchemaForm } from '../forms/useSchemaForm';
import { useTexts } from '../i18n/language';
import { CodeField, PasswordField } from './secretFields';
import { CodeLinks } from './signInSteps';
import { signInTexts } from './texts';

interface PasswordResetProps {
  onDone(email: string): void;
  onBack(): void;
}

const mailCode = (email: string): Promise<void> =>
  call(requestPasswordReset, { body: { email } });

function NewPassword({
  email,
  onDone,
  onBack,
}: PasswordResetProps & { email: string }): ReactElement {
  const t = useTexts(signInTexts);
  const form = useSchemaForm(resetPassword.body, {
    email,
    code: '',
    password: '',
  });

  async function save(
    body: InputOf<typeof resetPassword>['body'],
  ): Promise<void> {
    const { token } = await call(resetPassword, { body });
    onDone(email);
    // A reset starts an app session, for which the office has no use.
    await call(signOut, {}, { token });
  }

  return (
    <Page title={t.choosePassword} hint={t.resetHint(email)}>
      <Form form={form} onSubmit={save}>
        <CodeField />
        <PasswordField
          label={t.newPassword}
          hint={t.passwordRule}
          autoComplete="new-password"
        />
        <FormButtons submit={t.savePassword} />
      </Form>
      <CodeLinks onResend={() => mailCode(email)} onBack={onBack} />
    </Page>
  );
}

export function PasswordReset(props: PasswordResetProps): ReactElement {
  const t = useTexts(signInTexts);
  const form = useSchemaForm(requestPasswordReset.body, { email: '' });
  const [mailedTo, setMailedTo] = useState<string>();
  if (mailedTo) return <NewPassword email={mailedTo} {...props} />;
  return (
    <Page title={t.forgot} hint={t.forgotHint}>
      <Form
        form={form}
        onSubmit={({ email }) => mailCode(email).then(() => setMailedTo(email))}
      >
        <TextField
          name="email"
          label={t.email}
          inputMode="email"
          autoComplete="email"
          autoFocus
        />
        <FormButtons submit={t.mailMeCode} />
      </Form>
      <Button
        variant="text"
        size="small"
        onClick={props.onBack}
        sx={{ my: -1 }}
      >
        {t.backToSignIn}
      </Button>
    </Page>
  );
}
