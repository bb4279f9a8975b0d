export const commissions = {
  mine: 'My commission',
  title: 'Commission',
  menuHint: 'What you earned, by month',
  earned: 'Earned',
  installs: 'Installs',
  renewals: 'Renewals',
  renewal: 'Renewal',
  takenBack: 'Taken back',
  emptyTitle: 'Nothing earned in {{month}}',
  emptyMessage:
    'Each completed install and each renewal payment adds a line here.',
};
