import type { de } from './de';

export const en: typeof de = {
  tagline: 'Your files for school.',
  benefits: {
    devices: { title: 'On all your devices', description: 'With you even without internet' },
    collaboration: {
      title: 'Work together',
      description: 'Texts, spreadsheets and presentations',
    },
    safety: { title: 'Stored safely', description: 'Every file is checked for viruses' },
  },
  ownDevice: {
    title: 'This is my own device',
    on: 'Stay signed in',
    off: 'Sign out after 30 minutes without input',
  },
  signIn: 'Sign in with school account',
  privacy: 'Privacy',
  legal: 'Legal notice',
  errors: {
    credentials: 'The user name or password is wrong. Please try again.',
    disabled: 'Your account is disabled. Please contact your school.',
    offline: 'Sign-in needs a connection',
  },
  sessionEnd: {
    idle: 'You were signed out after a while without input.',
    revoked: 'Your session has ended. Please sign in again.',
  },
};
