import {
  changePassword,
  createAppleNonce,
  getSignInMethods,
  recoverUsername,
  register,
  registerWithApple,
  requestPasswordReset,
  requestSignInCode,
  resendVerification,
  resetPassword,
  signInWithApple,
  signInWithCode,
  signInWithPassword,
  verifyEmail,
} from '@arengo/contract/accounts';
import { baseApi } from './baseApi';
import { mutation, query } from './definitions';

// A refusal may mean that the privacy notice has changed.
const RELOADS_NOTICE = { invalidates: ['Movement'] } as const;

const accountsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    register: mutation(build, register, RELOADS_NOTICE),
    resendVerification: mutation(build, resendVerification),
    verifyEmail: mutation(build, verifyEmail),
    signInWithPassword: mutation(build, signInWithPassword),
    requestSignInCode: mutation(build, requestSignInCode),
    signInWithCode: mutation(build, signInWithCode),
    requestPasswordReset: mutation(build, requestPasswordReset),
    resetPassword: mutation(build, resetPassword),
    recoverUsername: mutation(build, recoverUsername),
    changePassword: mutation(build, changePassword, { invalidates: ['Me'] }),
    signInMethods: query(build, getSignInMethods),
    createAppleNonce: mutation(build, createAppleNonce),
    signInWithApple: mutation(build, signInWithApple),
    registerWithApple: mutation(build, registerWithApple, RELOADS_NOTICE),
  }),
});

export const {
  useRegisterMutation,
  useResendVerificationMutation,
  useVerifyEmailMutation,
  useSignInWithPasswordMutation,
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useRecoverUsernameMutation,
  useChangePasswordMutation,
  useSignInMethodsQuery,
  useCreateAppleNonceMutation,
  useSignInWithAppleMutation,
  useRegisterWithAppleMutation,
} = accountsApi;
