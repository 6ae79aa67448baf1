import * as accounts from '@arengo/contract/accounts';
import { getCard, listOffers } from '@arengo/contract/membership';
import * as notifications from '@arengo/contract/notifications';
import { listOpenPayments } from '@arengo/contract/payments';
import { deleteMyAccount, exportMyData } from '@arengo/contract/privacy';
import { answer, onePage, type Answer } from './answer';
import { card, fixedId, member } from './content';

/** Every way of signing in, with any password or code, opens the one member's account. */
export function accountAnswers(): Answer[] {
  let user = member;
  return [
    ...[
      accounts.signInWithPassword,
      accounts.signInWithCode,
      accounts.signInWithApple,
      accounts.verifyEmail,
      accounts.resetPassword,
    ].map((endpoint) =>
      answer(endpoint, () => ({ token: 'fixed-session', user })),
    ),
    ...[
      accounts.requestSignInCode,
      accounts.requestPasswordReset,
      accounts.resendVerification,
      accounts.recoverUsername,
      accounts.signOut,
      deleteMyAccount,
    ].map((endpoint) => answer(endpoint, () => {})),
    answer(accounts.register, () => ({ registration_id: fixedId(3) })),
    answer(accounts.getSignInMethods, () => ({ apple: true })),
    answer(accounts.createAppleNonce, () => ({ nonce: 'fixed-nonce' })),
    answer(accounts.getMe, () => user),
    answer(accounts.updateMe, ({ body }) => {
      user = {
        ...user,
        ...body,
        notif_prefs: { ...user.notif_prefs, ...body.notif_prefs },
      };
      return user;
    }),
    answer(exportMyData, () =>
      JSON.stringify({ profile: user, memberships: [card] }, null, 2),
    ),
    answer(getCard, () => ({ card })),
    answer(listOffers, () => onePage([card])),
    answer(listOpenPayments, () => onePage([])),
    answer(notifications.listNotices, () => onePage([])),
    ...[
      notifications.getNotificationStatus,
      notifications.registerDevice,
      notifications.removeDevice,
    ].map((endpoint) =>
      answer(endpoint, () => ({ unread: 0, reminder_owner: 'phone' as const })),
    ),
  ];
}
