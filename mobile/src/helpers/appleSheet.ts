import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';

interface AppleAnswer {
  proof: { identity_token: string; authorization_code: string };
  /** Apple tells it at the first sign-in only, and only to the phone. */
  name: { first_name: string; last_name: string };
}

/** Shows the system's Sign in with Apple sheet. Null if the person closes it. */
export async function askApple(nonce: string): Promise<AppleAnswer | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [
        AppleAuthenticationScope.FULL_NAME,
        AppleAuthenticationScope.EMAIL,
      ],
    });
    return {
      proof: {
        identity_token: identityToken ?? '',
        authorization_code: authorizationCode ?? '',
      },
      name: {
        first_name: fullName?.givenName ?? '',
        last_name: fullName?.familyName ?? '',
      },
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}
