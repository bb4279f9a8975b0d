import { configure } from '@testing-library/react-native';

// Screens wait on a real server, on a machine that may be busy.
configure({ asyncUtilTimeout: 15_000 });

// Real replies arrive between a test's steps, outside act(). Any other error still shows.
const reportError = console.error;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) {
    reportError(message, ...rest);
  }
};
