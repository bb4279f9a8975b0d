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
  unitNeedsRemoval_device:
    'This device is fitted to {{plate}}. Only a removal can take it out.',
  unitNeedsRemoval_sim:
    'This SIM is fitted to {{plate}}. Only a removal can take it out.',
  unitNeedsInstall_device: 'Only an install can fit this device',
  unitNeedsInstall_sim: 'Only an install can fit this SIM',
  deviceNotSuspendable: 'Only a SIM can be suspended',
  unitHasHistory_device:
    'This device has a history, so it cannot be deleted. Mark it returned instead.',
  unitHasHistory_sim:
    'This SIM has a history, so it cannot be deleted. Mark it returned instead.',
  correctionNeedsNote_device:
    'This device has a history. Say why its IMEI is changing.',
  correctionNeedsNote_sim:
    'This SIM has a history. Say why its ICCID is changing.',
  identifierTaken_device: 'Another device already has this IMEI',
  identifierTaken_sim: 'Another SIM already has this ICCID',
  batchTooLarge:
    'A batch holds {{limit, number}} units at most. Receive the list in parts.',
  notAMinimum: 'Enter a whole number, or 0 for no alert',
  productExists_device: 'There is already a model called {{name}}',
  productExists_sim: 'There is already an operator called {{name}}',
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
