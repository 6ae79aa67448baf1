import {
  codeSchema,
  newPasswordSchema,
  usernameSchema,
} from '@arengo/contract/accounts';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useResetPasswordMutation,
  useSignInWithCodeMutation,
  useVerifyEmailMutation,
} from '../../../api/accounts.api';
import type { CodeRequest } from '../../../helpers/awaitedCode';
import { showToast } from '../../../helpers/toast';
import { useSession } from '../../../hooks/useSession';

export const codeFormSchema = z.object({
  code: codeSchema,
  password: newPasswordSchema.optional(),
  username: usernameSchema.optional(),
});

/** Does what the code was asked for, which always ends in a session. */
export function useRedeemCode(
  request: CodeRequest,
): (typed: z.output<typeof codeFormSchema>) => Promise<void> {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [signInWithCode] = useSignInWithCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [verifyEmail] = useVerifyEmailMutation();
  const { email } = request;

  return async ({ code, password = '', username }) => {
    if (request.purpose === 'verify') {
      const body = { registration_id: request.registration_id, code, username };
      const session = await verifyEmail({ body }).unwrap();
      signIn(session);
      showToast(
        t('accounts.register.greeting', { name: session.user.first_name }),
      );
    } else if (request.purpose === 'reset') {
      signIn(await resetPassword({ body: { email, code, password } }).unwrap());
      showToast(t('settings.password.saved'));
    } else {
      signIn(await signInWithCode({ body: { email, code } }).unwrap());
    }
  };
}
