export const staff = {
  title: 'Staff',
  menuHint: 'People, passwords and rates',
  searchHint: 'Name, email or role',
  status: { active: 'Active', inactive: 'Inactive' },
  empty: { active: 'No staff yet', inactive: 'Nobody is inactive' },
  emptyMessage:
    'People who leave are made inactive, so their work stays on record.',
  you: 'You',
  noPasswordYet: 'No password yet',
  add: 'Add staff',
  new: 'New staff member',
  member: 'Staff member',
  edit: 'Edit staff member',
  saved: '{{name}} saved',
  person: 'Person',
  name: 'Name',
  emailHint: 'They sign in with it',
  role: 'Role',
  access: 'Access',
  activeHint: 'Only active people can sign in or be given jobs',
  ownAccessChanges: 'This changes your own access',
  ownAccessDetail:
    'If you can no longer manage staff, only another admin can undo it.',
  commission: 'Commission',
  perInstall: 'Per install',
  ofRenewals: 'Of renewals',
  ratesHint:
    'A fixed amount for each install they complete, and a share of each renewal payment they record. A new rate counts from now on.',
  commissionEarned: 'Commission earned',
  commissionEarnedHint: 'Month by month',
  scheduledJobs: 'Scheduled jobs',
  jobsToReassign_one: 'One scheduled job needs another technician',
  jobsToReassign_other:
    '{{count, number}} scheduled jobs need another technician',
  jobsStayBooked: 'A job stays booked for {{name}} until someone reassigns it.',
  password: {
    reset: 'Reset password',
    resetHint: 'Gives them a new one-time password',
    resetTitle: 'Reset this password?',
    resetMessage:
      '{{name}} is signed out on every phone, and their password stops working. You get a one-time password to pass on.',
    title: 'Sign-in details',
    oneTime: 'One-time password',
    shownOnce: 'This password is shown only once',
    shownOnceDetail:
      'Pass it on now. It only lets them sign in and choose their own.',
    lost: 'Saved, but the password did not reach this phone',
    lostDetail:
      'The connection dropped, and a password is never sent twice. Get a new one to pass on.',
    getAnother: 'Get a new password',
    share: 'Share',
    shareMessage:
      'Sign in to {{company}} in the Installbay app.\nCompany code: {{code}}\nEmail: {{email}}\nOne-time password: {{password}}',
  },
  roles: {
    title: 'Roles',
    menuHint: 'What each role may see and do',
    empty: 'No roles yet',
    add: 'Add role',
    new: 'New role',
    edit: 'Edit role',
    save: 'Save role',
    name: 'Role name',
    needsHint: 'Ticking a permission also ticks those it needs.',
    holders_one: '{{count, number}} person',
    holders_other: '{{count, number}} people',
    permissionCount: '{{held}} of {{all}} permissions',
    saved: 'Role saved',
    delete: 'Delete role',
    deleteTitle: 'Delete this role?',
    deleteMessage: 'Nobody has the role {{role}}, so nobody loses access.',
    deleted: 'Role deleted',
    inUse: 'This role is in use',
  },
  areas: {
    jobs: 'Jobs',
    stock: 'Stock',
    customers: 'Customers',
    renewals: 'Renewals',
    billing: 'Billing',
    reports: 'Reports',
    staff: 'Administration',
  },
  permissions: {
    jobs: {
      work: {
        label: 'Do jobs',
        hint: 'Be given jobs, and book, edit, cancel and complete their own',
      },
      assign: {
        label: 'Manage everyone’s jobs',
        hint: 'See, book, reassign, cancel and complete any job',
      },
    },
    stock: {
      view: {
        label: 'Look up stock',
        hint: 'Find any device or SIM and its history',
      },
      receive: {
        label: 'Receive stock',
        hint: 'Scan new devices and SIMs in',
      },
      write: {
        label: 'Manage stock',
        hint: 'Edit, delete, change status and set minimums',
      },
    },
    customers: {
      view: {
        label: 'See customers',
        hint: 'Their details, vehicles and history',
      },
      write: {
        label: 'Manage customers',
        hint: 'Add, edit and delete customers and vehicles',
      },
    },
    renewals: {
      work: {
        label: 'Chase renewals',
        hint: 'Work the queue, log follow-ups, and change fees and expiry dates',
      },
    },
    billing: {
      view: {
        label: 'See billing',
        hint: 'Invoices, payments and balances',
      },
      write: {
        label: 'Bill customers',
        hint: 'Raise invoices and record payments',
      },
    },
    reports: {
      view: {
        label: 'See reports',
        hint: 'Every report, and everyone’s commission',
      },
    },
    staff: {
      admin: {
        label: 'Manage staff and roles',
        hint: 'Also void invoices, reverse payments and undo jobs that they can see',
      },
    },
  },
};
