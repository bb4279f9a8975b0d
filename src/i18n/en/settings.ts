export const settings = {
  more: 'More',
  groups: {
    work: 'Work',
    money: 'Money',
    company: 'Company',
    account: 'Account',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Saved data and unsaved drafts are removed from this phone.',
};
