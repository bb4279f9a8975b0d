import Print from 'react-native-print';
import type { Printer } from '../types';

export const printer: Printer = {
  async print({ title, html }) {
    await Print.print({ html, jobName: title });
  },
};
