export const staffRefusals = {
  wrongCredentials: 'Wrong email or password',
  choosePasswordFirst: 'Choose your own password first',
  wrongPassword: 'This is not your current password',
  passwordUnchanged: 'Choose a password other than the one you have now',
  passwordsDiffer: 'The two passwords are not the same',
  passwordAlreadyChosen:
    'You have already chosen a password. Enter that one to go on.',
  ownPasswordReset: 'Change your own password in Settings',
  emailTaken: '{{person}} already signs in with this email',
  roleGone: 'This role has been deleted. Choose another.',
  roleNameTaken: 'There is already a role called {{role}}',
  roleHeld_one:
    'One person has the role {{role}}. Give them another role first.',
  roleHeld_other:
    '{{count, number}} people have the role {{role}}. Give them another role first.',
  lastAdmin:
    'Nobody would be left to manage staff and roles. Give that permission to another active person first.',
  notAContact: 'Include an email address or a phone number',
  notAFleetSize: 'Enter a whole number of vehicles, like 250',
};

export const staffWords = {
  startingRole: {
    admin: 'Admin',
    office: 'Office',
    technician: 'Technician',
    storekeeper: 'Storekeeper',
  },
};
