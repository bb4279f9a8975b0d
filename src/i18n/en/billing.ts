export const billing = {
  daysLate_one: '{{count, number}} day late',
  daysLate_other: '{{count, number}} days late',
  reversed: 'Reversed',
};
