import { parseNetVoltage } from '../../src/domain/point-net-name';

test.each([
  ['+3V3', 3.3],
  ['3V3', 3.3],
  ['3v3', 3.3],
  ['+3.3V', 3.3],
  ['-12V', -12],
  ['\u221212V', -12],
  ['N12V', -12],
  ['-5VA', -5],
  ['VCC_1V8', 1.8],
  ['VCC3V3', 3.3],
  ['VDD_MCU_0V85', 0.85],
  ['P3V3', 3.3],
  ['PP1V05', 1.05],
  ['1P8V', 1.8],
  ['+3V3_RF', 3.3],
  ['5VSB', 5],
  ['/power/+5VA', 5],
])('reads %s as %d V', (netName, expected) => {
  expect(parseNetVoltage(netName)).toBe(expected);
});

test.each([
  ['3V3_EN', 'an enable signal'],
  ['PG_5V', 'a power-good signal'],
  ['5V_FB', 'a feedback node'],
  ['12V_SENSE', 'a divided voltage'],
  ['3V3_5V', 'two voltages'],
  ['3V3/5V', 'two voltages'],
  ['/3V3/5V', 'two voltages'],
  ['VCC-5V', 'a hyphen that may be a sign'],
  ['VEE_12V', 'a negative rail without a sign'],
  ['12V_N', 'a suffix that may be a sign'],
  ['3_3V', 'an underscore that may be a decimal point'],
  ['+12V2', 'a numbered rail'],
  ['24VAC', 'an alternating voltage'],
  ['VDD33', 'no decimal point'],
  ['VBUS', 'no number'],
  ['0V', 'no percentage of 0'],
  ['Net-(U1-3V3)', 'a pin name'],
  ['', 'no name'],
])('reads no voltage in "%s": %s', (netName) => {
  expect(parseNetVoltage(netName)).toBeNull();
});
