export const commonRefusals = {
  required: 'This is needed',
  invalid: 'This is not a value we can use',
  tooLong: 'Use at most {{limit, number}} characters',
  tooShort: 'Use at least {{limit, number}} characters',
  tooLarge: 'The most allowed is {{limit, number}}',
  tooSmall: 'The least allowed is {{limit, number}}',
  unreadableCharacter:
    'This holds a character that cannot be saved. Type it again.',
  notAnEmail: 'Enter an email address, like name@company.com',
  notAPhone: 'Enter a phone number',
  severalPhones: 'Enter one phone number',
  notADay: 'That date does not exist',
  notATime: 'Give a date and time with its zone, like 2027-01-31T10:30:00Z',
  notAnAmount: 'Enter a number with at most two decimals',
  notAPercentage: 'Enter a percentage from 0 to 100',
  amountInDoubt:
    '{{typed}} could mean thousands or decimals. Leave out the separator, or use two decimals.',
  amountTooLarge: 'An amount must be under 1,000,000,000,000',
  amountNotAboveZero: 'Enter an amount above zero',
  notAnAddress: 'Give an address that starts with https://',
  notACurrency: 'Give a three-letter currency code, like KES',
  notALocale: 'Give a language tag, like en-KE',
  notATimeZone: 'Give a time zone name, like Africa/Nairobi',
  companyCodeLength: 'A company code has 4 to 20 characters',
  companyCodeCharacters: 'Use only letters, digits, hyphens and underscores',
  unknownCompany: 'Unknown company',
  brokenCursor:
    'This place in the list is not valid. Start from the first page.',
  unreadableRequest: 'The request could not be read. Send JSON.',
  requestTooLarge: 'A request can be 1 MB at most',
  tooManyPasswords_one: 'Too many wrong passwords. Try again in a minute.',
  tooManyPasswords_other:
    'Too many wrong passwords. Try again in {{count, number}} minutes.',
  tooManyLookUps:
    'Too many company codes were tried from this network. Try again in a minute.',
  tooManyQuotes_one:
    'Too many quote requests came from this network. Try again in a minute.',
  tooManyQuotes_other:
    'Too many quote requests came from this network. Try again in {{count, number}} minutes.',
  notSignedIn: 'Sign in again to continue',
  notAllowed: 'Not allowed',
  notFound: 'This record does not exist, or is no longer available to you',
  alreadySaved: 'This was already saved. Check it before saving again.',
  changedMeanwhile:
    'Someone else changed this just now. Check it and try again.',
  serverFault: 'The server had a problem. Try again in a moment.',
};
