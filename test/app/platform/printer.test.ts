import Print from 'react-native-print';
import { printer } from '@/platform/adapters/printer';

jest.mock('react-native-print', () => ({ print: jest.fn() }));

const SLIP = { title: 'Job slip JOB-0412', html: '<p>KDA 733B</p>' };

test('the print dialog gets the page under its title', async () => {
  Print.print.mockResolvedValue(SLIP.title);

  await printer.print(SLIP);

  expect(Print.print).toHaveBeenLastCalledWith({
    jobName: SLIP.title,
    html: SLIP.html,
  });
});

test('cancelling the dialog is no failure', async () => {
  Print.print.mockResolvedValue(null);

  await expect(printer.print(SLIP)).resolves.toBeUndefined();
});

test('a failed print rejects', async () => {
  Print.print.mockRejectedValue(new Error('Selected printer is unavailable'));

  await expect(printer.print(SLIP)).rejects.toThrow('unavailable');
});
