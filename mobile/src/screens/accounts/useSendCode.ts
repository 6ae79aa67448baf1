import {
  useRequestPasswordResetMutation,
  useRequestSignInCodeMutation,
  useResendVerificationMutation,
} from '../../api/accounts.api';
import { awaitedCode, type CodeRequest } from '../../helpers/awaitedCode';

/** Has the server mail a code, and notes that it is awaited. */
export function useSendCode(): (request: CodeRequest) => Promise<void> {
  const [signIn] = useRequestSignInCodeMutation();
  const [reset] = useRequestPasswordResetMutation();
  const [verify] = useResendVerificationMutation();

  return async (request) => {
    const call =
      request.purpose === 'verify'
        ? verify({ body: { registration_id: request.registration_id } })
        : { signIn, reset }[request.purpose]({
            body: { email: request.email },
          });
    await call.unwrap();
    await awaitedCode.remember(request);
  };
}
