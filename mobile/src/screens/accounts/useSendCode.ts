import { Keyboard } from 'react-native';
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
    // The code's screen makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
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
