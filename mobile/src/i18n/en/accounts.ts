export const accounts = {
  fields: {
    email: 'Email',
    login: 'Email or username',
    password: 'Password',
    newPassword: 'New password',
    passwordHint: 'At least {{shortest}} characters.',
    firstName: 'First name',
    lastName: 'Last name',
    username: 'Username',
    usernameHint: '3 to 20 letters, digits or underscores.',
  },
  welcome: {
    motto: 'Join. Show up. Take part.',
    withPassword: 'Email and password',
    withCode: 'Email me a code',
    newHere: 'New here?',
    lookAround: 'Look around first',
  },
  signIn: {
    heading: 'Welcome back',
    lead: 'Your card and tickets are waiting.',
  },
  askForCode: {
    send: 'Send the code',
    signIn: {
      title: 'Sign in',
      heading: 'No password needed',
      lead: 'Enter the email of your account, and we’ll send you a six-digit code.',
    },
    reset: {
      title: 'Forgot password',
      heading: 'Let’s get you back in',
      lead: 'Enter the email of your account, and we’ll send you a code to choose a new password.',
    },
  },
  code: {
    title: 'Enter the code',
    heading: 'Check your email',
    label: 'Six-digit code',
    sentTo: 'We have written to {{email}}. The code lasts {{minutes}} minutes.',
    sentIfKnown:
      'If {{email}} has an account, a code is on its way. It lasts {{minutes}} minutes.',
    confirm: {
      verify: 'Confirm my email',
      signIn: 'Sign in',
      reset: 'Save and sign in',
    },
    nothingYet: 'Nothing yet? Look in your spam folder too.',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'New code requested',
    lockedOut: 'Too many wrong codes',
    otherWays: 'Other ways to sign in',
  },
  register: {
    title: 'Create an account',
    submit: 'Create my account',
    emailHint: 'We’ll send a code to confirm it.',
    privacyConsent:
      'I have read the privacy notice, and I consent to {{movement}} processing my data, including data that reveals my political opinions. (Required)',
    readNotice: 'Read the privacy notice',
    marketingConsent:
      'I would like to hear from {{movement}} about campaigns and fundraising. (Optional)',
    closedTitle: 'Not open yet',
    greeting: 'Your account is ready, {{name}}',
    appleHeading: 'Nearly there',
    appleLead: 'Check your name, choose a username, and your account is ready.',
  },
  recover: {
    title: 'Recover username',
    heading: 'Forgot your username?',
    lead: 'Enter the email of your account, and we’ll send it to you.',
    submit: 'Send my username',
    sent: 'If that address has an account, we have sent the username to it.',
  },
};
