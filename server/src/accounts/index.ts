import type { Feature } from '../platform/feature';
import { createAppleNonceRoute } from './apple/nonces';
import { registerWithAppleRoute } from './apple/registerWithApple';
import { dropAbandonedSignUps, revokeAppleTokenJob } from './apple/revoke';
import {
  getSignInMethodsRoute,
  signInWithAppleRoute,
} from './apple/signInWithApple';
import { changePasswordRoute } from './changePassword';
import { mailCodeJob } from './mailCode';
import { mailPasswordChangedJob } from './passwords';
import { getMeRoute, updateMeRoute } from './profile';
import { pruneExpired } from './prune';
import { mailUsernameJob, recoverUsernameRoute } from './recoverUsername';
import { registerRoute } from './register';
import { requestPasswordResetRoute, resetPasswordRoute } from './resetPassword';
import {
  finishOfficeSignInRoute,
  startOfficeSignInRoute,
} from './signInToOffice';
import { requestSignInCodeRoute, signInWithCodeRoute } from './signInWithCode';
import { signInWithPasswordRoute } from './signInWithPassword';
import { signOutRoute } from './signOut';
import { resendVerificationRoute, verifyEmailRoute } from './verifyEmail';

export const accountsFeature: Feature = {
  routes: [
    registerRoute,
    resendVerificationRoute,
    verifyEmailRoute,
    signInWithPasswordRoute,
    requestSignInCodeRoute,
    signInWithCodeRoute,
    getSignInMethodsRoute,
    createAppleNonceRoute,
    signInWithAppleRoute,
    registerWithAppleRoute,
    startOfficeSignInRoute,
    finishOfficeSignInRoute,
    requestPasswordResetRoute,
    resetPasswordRoute,
    recoverUsernameRoute,
    signOutRoute,
    getMeRoute,
    updateMeRoute,
    changePasswordRoute,
  ],
  jobs: [
    mailCodeJob,
    mailUsernameJob,
    mailPasswordChangedJob,
    revokeAppleTokenJob,
  ],
  sweeps: [pruneExpired, dropAbandonedSignUps],
};
