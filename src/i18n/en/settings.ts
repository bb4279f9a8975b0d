export const settings = {
  more: 'More',
  groups: {
    work: 'Work',
    money: 'Money',
    company: 'Company',
    account: 'Account',
  },
  title: 'Settings',
  menuHint: 'Company, lock and password',
  companyCode: 'Company code {{code}}',
  currency: 'Currency',
  language: 'Language',
  // Each translation names its own language here, as Hermes has no Intl.DisplayNames.
  nameOfThisLanguage: 'English',
  timeZone: 'Time zone',
  fixedAtSetUp: 'These were fixed when the company was set up.',
  thisPhone: 'This phone',
  changePassword: 'Change password',
  otherPhonesSignOut: 'This signs you out on every other phone.',
  passwordInDoubt:
    'The new password may already be saved. Retry with the same passwords to be sure.',
  switchCompanyHint: 'Signs you out and clears saved data',
  switchCompanyTitle: 'Switch company?',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Saved data and unsaved drafts are removed from this phone. Signing in again needs a connection.',
  version: 'Installbay {{version}}',
};
