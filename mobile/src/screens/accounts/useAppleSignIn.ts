import { useNavigation } from '@react-navigation/native';
import { isAvailableAsync } from 'expo-apple-authentication';
import { useEffect, useState } from 'react';
import {
  useCreateAppleNonceMutation,
  useSignInMethodsQuery,
  useSignInWithAppleMutation,
} from '../../api/accounts.api';
import { askApple } from '../../helpers/appleSheet';
import { useSession } from '../../hooks/useSession';

// Hands the server's answer to the next screen without putting a token in its address.
const SHARED_ANSWER = { fixedCacheKey: 'apple' };

/** True once both the phone and the server turn out to support it. */
export function useOffersApple(): boolean {
  const [phoneHasIt, setPhoneHasIt] = useState(false);
  useEffect(() => {
    isAvailableAsync().then(setPhoneHasIt, console.warn);
  }, []);
  const { data } = useSignInMethodsQuery(undefined, { skip: !phoneHasIt });
  return data?.apple ?? false;
}

export function useAppleSignIn(): () => Promise<void> {
  const navigation = useNavigation();
  const { signIn } = useSession();
  const [createNonce] = useCreateAppleNonceMutation();
  const [sendProof] = useSignInWithAppleMutation(SHARED_ANSWER);

  return async () => {
    const { nonce } = await createNonce().unwrap();
    const apple = await askApple(nonce);
    if (!apple) return;
    const answer = await sendProof({ body: apple.proof }).unwrap();
    if ('token' in answer) signIn(answer);
    else navigation.navigate('AppleRegister', apple.name);
  };
}

export function useAppleSignUpToken(): string {
  const [, { data }] = useSignInWithAppleMutation(SHARED_ANSWER);
  return data && 'sign_up_token' in data ? data.sign_up_token : '';
}
