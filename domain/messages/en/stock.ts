export const stockRefusals = {
  notAnImei: 'An IMEI has 15 digits',
  notAnIccid: 'An ICCID has 19 or 20 digits',
  roundedNumber:
    'A spreadsheet has rounded this number. Format its column as text and copy it again.',
  unitFitted_device: 'This device is fitted to {{plate}}',
  unitFitted_sim: 'This SIM is fitted to {{plate}}',
  unitFittedBy_device: 'This device is fitted to {{plate}}, by {{person}}',
  unitFittedBy_sim: 'This SIM is fitted to {{plate}}, by {{person}}',
  unitInStock_device: 'This device is already in stock',
  unitInStock_sim: 'This SIM is already in stock',
  unitFaulty_device: 'This device is marked faulty',
  unitFaulty_sim: 'This SIM is marked faulty',
  unitReturned_device: 'This device was returned to the supplier',
  unitReturned_sim: 'This SIM was returned to the operator',
  unitLost_device: 'This device is marked lost',
  unitLost_sim: 'This SIM is marked lost',
  unitSuspended: 'This SIM is suspended',
  unitHeld_device: 'This device is held for {{job}}',
  unitHeld_sim: 'This SIM is held for {{job}}',
};

export const stockWords = {
  unitKind: { device: 'Device', sim: 'SIM' },
  unitStatus: {
    in_stock: 'In stock',
    installed: 'Installed',
    faulty: 'Faulty',
    returned: 'Returned',
    lost: 'Lost',
    suspended: 'Suspended',
  },
};
