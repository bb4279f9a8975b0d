export const staffRefusals = {
  wrongCredentials: 'Wrong email or password',
  choosePasswordFirst: 'Choose your own password first',
};

export const staffWords = {
  startingRole: {
    admin: 'Admin',
    office: 'Office',
    technician: 'Technician',
    storekeeper: 'Storekeeper',
  },
};
