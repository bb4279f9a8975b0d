export const stock = {
  receiveOne_device: 'Receive this device',
  receiveOne_sim: 'Receive this SIM',
  receive: 'Receive',
  identifier_device: 'IMEI',
  identifier_sim: 'ICCID',
  product_device: 'Model',
  product_sim: 'Operator',
  alias_device: 'Serial',
  alias_sim: 'Phone number',
};
