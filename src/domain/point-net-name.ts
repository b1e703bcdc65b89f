// A wrong voltage would give wrong verdicts, so a name is read only if every word in it is known.

const SUPPLY_NAME = '(?:[AD]|IO)?(?:VCC|VDD)(?:[ADQ]|IO)?|V(?:BUS|IN|OUT|SYS|CORE|REF|IO|AUX)?';
const RAIL_QUALIFIER =
  'A|D|DC|IO|IN|OUT|PWR|POWER|RAIL|SUPPLY|MAIN|SYS|AUX|SB|STBY|AON|ISO|REF|LDO|' +
  'ANA|ANALOG|DIG|DIGITAL|CORE|MCU|CPU|SOC|FPGA|DDR|PLL|RF|USB|PHY';

const RAIL_WORD_PATTERN = new RegExp(`^(?:${SUPPLY_NAME}|${RAIL_QUALIFIER})$`);
/** Sign, magnitude and suffix: "+5VA", "P3V3", "VCC1V8". In "VCC-5V" the hyphen may be no sign. */
const VOLTAGE_WORD_PATTERN = new RegExp(
  `^(?:([-N])|PP?|(?:${SUPPLY_NAME})?\\+?)` +
    '(\\d{1,3}(?:V\\d{1,3}|[.P]\\d{1,3}V|V))(?:A|D|DC|IO|SB)?$',
);
/** An ATX supply numbers its 12 V rails 12V1 to 12V4. */
const NUMBERED_RAIL_PATTERN = /^12V[1-4]$/;

/** Returns the volts that a supply net's name states, or null: 3.3 for "+3V3", null for "3V3_EN". */
export function parseNetVoltage(netName: string): number | null {
  const name = netName
    .trim()
    .toUpperCase()
    .replace(/\u2212/g, '-');
  // A hierarchical name starts with a slash and lists its schematic sheets: "/power/+5VA".
  const segments = name.startsWith('/') ? name.split('/') : [name];
  const words = (segments.pop() ?? '').split(/[_\s]+/);
  if (segments.some((sheetName) => VOLTAGE_WORD_PATTERN.test(sheetName))) return null;
  const [voltageWord, ...unknownWords] = words.filter((word) => !RAIL_WORD_PATTERN.test(word));
  if (voltageWord === undefined || unknownWords.length > 0) return null;
  return parseVoltageWord(voltageWord);
}

function parseVoltageWord(word: string): number | null {
  const [, negativeSign, magnitudeText] = VOLTAGE_WORD_PATTERN.exec(word) ?? [];
  if (magnitudeText === undefined || NUMBERED_RAIL_PATTERN.test(magnitudeText)) return null;
  const magnitude = Number(magnitudeText.replace(/V$/, '').replace(/[VP]/, '.'));
  if (magnitude === 0) return null;
  return negativeSign ? -magnitude : magnitude;
}
