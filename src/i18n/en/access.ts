export const access = {
  tagline: 'For companies that sell and fit GPS trackers',
  companyCode: 'Company code',
  companyCodeHint: 'The code your admin gave you',
  continue: 'Continue',
  signIn: 'Sign in',
  signInTo: 'Sign in to {{company}}',
  email: 'Email',
  password: 'Password',
  forgotHint: 'Forgot it? Your admin can give you a new one.',
  workIsKept: 'Anything you were typing has been kept.',
  switchCompany: 'Switch company',
};
