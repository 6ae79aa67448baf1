import type { TEST_LOGINS } from '@arengo/dev/logins';

export type State = 'full' | 'offline' | 'loading' | 'error' | 'empty';

/** The key of a text to tap, a record whose code the camera sees, or what to type in the first field. */
export type Step = string | { scan: string } | { type: string };

export type View = [
  who: keyof typeof TEST_LOGINS | 'visitor' | 'longName',
  /** `:name` stands for the id of that record of the scene. */
  path: string,
  /** The states that it has beside `full`. */
  states?: State[],
  steps?: Step[],
];

const FORM: State[] = ['offline'];
const PAGE: State[] = [...FORM, 'loading', 'error'];
const LIST: State[] = [...PAGE, 'empty'];

/** Every screen under its name, and its sheets and other faces as `Name.face`. */
// prettier-ignore
export const VIEWS: Record<string, View> = {
  Welcome: ['visitor', 'welcome', FORM],
  SignIn: ['visitor', 'sign-in', FORM],
  CodeSignIn: ['visitor', 'sign-in/code'],
  ForgotPassword: ['visitor', 'forgot-password'],
  EnterCode: ['visitor', 'forgot-password', [], [{ type: 'nadia@arengo.test' }, 'accounts.askForCode.send']],
  RecoverUsername: ['visitor', 'recover-username'],
  Register: ['visitor', 'register', PAGE],
  'Register.errors': ['visitor', 'register', [], ['accounts.register.submit']],
  AppleRegister: ['visitor', 'register/apple?first_name=Nadia&last_name=Testa'],

  Home: ['member', 'home', LIST],
  NewsDetail: ['member', 'news/:post', PAGE],

  Events: ['member', 'events', LIST],
  'Events.tickets': ['member', 'events?view=tickets', LIST],
  'Events.long': ['longName', 'events?view=tickets'],
  EventDetail: ['member', 'events/:congress', PAGE],
  'EventDetail.moved': ['member', 'events/:rally'],
  'EventDetail.reminders': ['member', 'events/:rally', [], ['events.reminders.title']],
  'EventDetail.soldOut': ['member', 'events/:workshop'],
  'EventDetail.cancelled': ['member', 'events/:openDay'],
  'EventDetail.long': ['longName', 'events/:longEvent'],
  Ticket: ['member', 'tickets/:ticket', PAGE],
  'Ticket.cancel': ['member', 'tickets/:ticket', [], ['events.cancel.action']],
  'Ticket.moved': ['member', 'tickets/:movedTicket'],
  'Ticket.void': ['member', 'tickets/:voidTicket'],
  'Ticket.long': ['longName', 'tickets/:longTicket'],
  'Ticket.held': ['supporter', 'tickets/:heldTicket'],

  Card: ['member', 'card', PAGE],
  'Card.long': ['longName', 'card'],
  'Card.join': ['supporter', 'card'],
  Membership: ['supporter', 'membership', PAGE],
  'Membership.errors': ['supporter', 'membership', [], ['membership.form.continue']],
  Payment: ['supporter', 'pay/ticket/:heldTicket', PAGE],

  Inbox: ['member', 'notifications', LIST],
  NotificationSettings: ['member', 'settings/notifications', FORM],
  'NotificationSettings.regions': ['member', 'settings/notifications', [], ['notifications.regions.title']],
  'NotificationSettings.eventsOff': ['member', 'settings/notifications', [], ['notifications.topics.events.name']],

  DoorEvents: ['staff', 'door', LIST],
  Scanner: ['staff', 'door/:assembly', FORM],
  'Scanner.refused': ['staff', 'door/:assembly', [], [{ scan: 'movedTicket' }]],
  'Scanner.long': ['longName', 'door/:longEvent'],
  'Scanner.longVerdict': ['longName', 'door/:assembly', [], [{ scan: 'longTicket' }]],
  FindByName: ['staff', 'door/:assembly', FORM, ['door.find.title', { type: 'fra' }]],
  'FindByName.idle': ['staff', 'door/:assembly/find'],
  RecentScans: ['staff', 'door/:assembly', FORM, [{ scan: 'movedTicket' }, 'door.scanNext', 'door.recent.title']],
  'RecentScans.none': ['staff', 'door/:assembly/recent'],
  Conflicts: ['staff', 'door/:assembly/conflicts', LIST],
  VerifyCard: ['staff', 'verify-card', FORM],

  Community: ['member', 'community', LIST],
  'Community.visitor': ['visitor', 'community'],
  'Community.menu': ['staff', 'community', [], ['community.menu.open']],
  'Community.report': ['staff', 'community', [], ['community.menu.open', 'community.menu.report']],
  Thread: ['member', 'threads/:thread', LIST],
  NewThread: ['member', 'new-thread', FORM],
  'NewThread.discard': ['member', 'new-thread', [], [{ type: 'Bicycles' }, 'common.back']],
  BlockedPeople: ['supporter', 'blocked', LIST],
  Moderation: ['moderator', 'moderation', LIST],
  'Moderation.suspended': ['moderator', 'moderation', [], ['community.moderation.suspended']],

  Candidacies: ['member', 'candidacies', LIST],
  Candidacy: ['member', 'candidacies/:application', PAGE],
  'Candidacy.review': ['reviewer', 'candidacies/:toReview'],
  'Candidacy.decision': ['reviewer', 'candidacies/:toReview', [], ['candidacies.review.action']],
  CandidacyForm: ['member', 'apply/:application', PAGE],
  'CandidacyForm.errors': ['member', 'apply', [], ['candidacies.form.submit']],
  ReviewQueue: ['reviewer', 'review', LIST],

  More: ['member', 'more', FORM],
  'More.long': ['longName', 'more'],
  'More.visitor': ['visitor', 'more'],
  'More.language': ['member', 'more', [], ['more.language']],
  Transparency: ['visitor', 'transparency', LIST],
  Support: ['member', 'support', LIST],
  'Support.visitor': ['visitor', 'support'],
  NewSupportRequest: ['member', 'support/new', FORM],
  SupportRequest: ['member', 'support/:request', PAGE],
  Settings: ['member', 'settings', FORM],
  EditProfile: ['member', 'settings/profile', FORM],
  ChangePassword: ['member', 'settings/password', FORM],
  PrivacyNotice: ['visitor', 'privacy', PAGE],
  ExportData: ['member', 'settings/export', FORM],
  DeleteAccount: ['member', 'settings/delete', FORM],
  'DeleteAccount.confirm': ['member', 'settings/delete', [], ['privacy.delete.title']],
};

/** One person's after another's, which saves launches. */
export const VIEW_NAMES = Object.keys(VIEWS).sort((one, other) =>
  VIEWS[one][0].localeCompare(VIEWS[other][0]),
);

export const screenOf = (view: string) => view.split('.')[0];
