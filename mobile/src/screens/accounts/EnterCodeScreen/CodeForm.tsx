import {
  accountProblems,
  CODE_DIGITS,
  CODE_LIFETIME_MINUTES,
} from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isApiError } from '../../../api/apiError';
import { Introduction, Screen } from '../../../components';
import type { AwaitedCode } from '../../../helpers/awaitedCode';
import { useAppForm } from '../../../hooks/useAppForm';
import {
  NewPasswordField,
  returnKeySubmits,
  UsernameField,
} from '../AccountFields';
import { FormScreen } from '../FormScreen';
import { CodeInput } from './CodeInput';
import { Lockout } from './Lockout';
import { ResendCode } from './ResendCode';
import { useCountdown } from './useCountdown';
import { codeFormSchema, useRedeemCode } from './useRedeemCode';

const { wrong_code, locked_out, username_taken } = accountProblems;

export function CodeForm({ awaited }: { awaited: AwaitedCode }): ReactElement {
  const { t } = useTranslation();
  const { purpose, email } = awaited;
  const redeem = useRedeemCode(awaited);
  const [lockoutSeconds, lockOut] = useCountdown();

  const form = useAppForm({
    schema: codeFormSchema,
    defaultValues: { code: '', password: purpose === 'reset' ? '' : undefined },
    onSubmit: (typed): Promise<void> => redeem(typed).catch(prepareRetry),
  });
  const { control, submit } = form;
  const {
    field: { ref, value },
    fieldState: { error },
  } = useController({ control, name: 'code' });
  const needsUsername = useWatch({ control, name: 'username' }) !== undefined;

  function prepareRetry(failure: unknown): void {
    if (!isApiError(failure)) throw failure;
    const { code, retryAfterSeconds } = failure;
    if (code === wrong_code.code || code === locked_out.code) {
      form.setValue('code', '');
      if (retryAfterSeconds) return lockOut(retryAfterSeconds);
    }
    // Someone else opened an account with it while this code was in the post.
    if (code === username_taken.code && purpose === 'verify')
      form.setValue('username', awaited.username);
    throw failure;
  }

  function enter(code: string): void {
    // Past the form's own check, which would call every half-typed code a mistake.
    form.setValue('code', code);
    form.clearErrors('code');
    if (code.length < CODE_DIGITS || code === value) return;
    if (form.getValues('password') === '') form.setFocus('password');
    else submit();
  }

  if (lockoutSeconds > 0) {
    return (
      <Screen title={t('accounts.code.title')}>
        <Lockout seconds={lockoutSeconds} />
      </Screen>
    );
  }

  return (
    <FormScreen
      title={t('accounts.code.title')}
      form={form}
      submitLabel={t(`accounts.code.confirm.${purpose}`)}
    >
      <Introduction
        heading={t('accounts.code.heading')}
        lead={t(
          purpose === 'verify'
            ? 'accounts.code.sentTo'
            : 'accounts.code.sentIfKnown',
          { email, minutes: CODE_LIFETIME_MINUTES },
        )}
      />
      <CodeInput
        ref={ref}
        code={value}
        error={error?.message}
        onChange={enter}
      />
      {purpose === 'reset' && (
        <NewPasswordField {...returnKeySubmits(submit)} />
      )}
      {needsUsername && <UsernameField {...returnKeySubmits(submit)} />}
      <ResendCode awaited={awaited} onSent={() => enter('')} />
    </FormScreen>
  );
}
