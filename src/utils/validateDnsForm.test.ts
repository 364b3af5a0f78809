import { isIPv4 } from 'node:net';
import fc from 'fast-check';
import { assertProperty } from '../../test/assertProperty';
import { isIncompleteAddress, validateDnsForm } from './validateDnsForm';

function validateFields(fields, otherNames = []) {
  return validateDnsForm(
    { name: 'Home', primary: '10.0.0.1', secondary: '', ...fields },
    otherNames,
  );
}

describe('address', () => {
  test.each([
    ['surrounding spaces', '  192.168.1.1 '],
    ['a pasted line break', '192.168.1.1\r\n'],
    ['a space after each dot', '192. 168. 1. 1'],
    ['a no-break space', '\u00a0192.168.1.1'],
    ['commas', '192,168,1,1'],
    ['full-width characters', '１９２．１６８。１．１'],
    ['direction marks', '\u202a192.168.1.1\u202c'],
    ['direction isolates', '\u2066192.168.1.1\u2069'],
    ['Arabic digits and separators', '١٩٢٫١٦٨٫١٫١'],
    ['Persian digits', '۱۹۲.۱۶۸.۱.۱'],
    ['Devanagari digits', '१९२.१६८.१.१'],
    ['Bengali digits', '১৯২.১৬৮.১.১'],
  ])('accepts %s', (_, primary) => {
    expect(validateFields({ primary }).server.primary).toBe('192.168.1.1');
  });

  test.each([
    ['', 'Enter the primary address'],
    ['   ', 'Enter the primary address'],
    ['300.1.1.1', 'from 0 to 255'],
    ['1.1.1.256', 'from 0 to 255'],
    ['1.1.1', 'four numbers'],
    ['1.1.1.1.1', 'four numbers'],
    ['1..1.1', 'four numbers'],
    ['-1.1.1.1', 'four numbers'],
    ['10.0.0.1/24', 'four numbers'],
    ['10.0.0.1, 10.0.0.2', 'four numbers'],
    ['192.168.001.001', 'leading zeros'],
    ['10.0.0.1:53', 'Leave out the port'],
    ['10.0.0.1#5353', 'Leave out the port'],
    ['dns.example.com', 'not a name'],
    ['https://10.0.0.1/dns-query', 'not a name'],
    ['2001:db8::1', 'IPv6'],
    ['0.0.0.0', 'starts with 0'],
    ['127.0.0.1', 'loopback'],
    ['224.0.0.251', 'multicast'],
    ['240.0.0.1', 'reserved'],
    ['255.255.255.255', 'broadcast'],
    ['192.0.2.1', 'Net Optimizer itself'],
    ['192.0.2.2', 'Net Optimizer itself'],
  ])('rejects "%s" with a message that says "%s"', (primary, expectedText) => {
    expect(validateFields({ primary })).toEqual({
      server: null,
      errors: { primary: expect.stringContaining(expectedText) },
    });
  });

  test('accepts every unicast address outside the tunnel', () => {
    const addresses = fc.ipV4().filter(address => {
      const firstOctet = parseInt(address, 10);
      return ![0, 127].includes(firstOctet) && firstOctet < 224 && !address.startsWith('192.0.2.');
    });
    assertProperty(addresses, primary => {
      expect(validateFields({ primary }).server.primary).toBe(primary);
    });
  });

  test('returns either an error or an address that Node reads as IPv4', () => {
    assertProperty(fc.stringMatching(/^ ?([012]{1,3}[.,] ?){2,4}[0-9]{1,3}[ .:x]?$/), primary => {
      const { server, errors } = validateFields({ primary });
      expect(server ? isIPv4(server.primary) : errors.primary).toBeTruthy();
    });
  });

  test.each([
    ['', true],
    ['192.168', true],
    ['192,168,1,', true],
    ['300.1.1.1', false],
    ['dns', false],
  ])('"%s" is incomplete: %s', (text, isIncomplete) => {
    expect(isIncompleteAddress(text)).toBe(isIncomplete);
  });
});

describe('secondary address', () => {
  test('is null when the field is blank', () => {
    expect(validateFields({ secondary: ' ' }).server.secondary).toBeNull();
  });

  test('follows the rules of the primary address', () => {
    expect(validateFields({ secondary: '300.1.1.1' }).errors.secondary).toContain('0 to 255');
  });

  test('must differ from the primary address after normalization', () => {
    expect(validateFields({ secondary: '10,0,0,1' }).errors.secondary).toContain('Same as');
  });
});

describe('name', () => {
  test('is trimmed and has its spaces collapsed', () => {
    expect(validateFields({ name: ' My \n router ' }).server.name).toBe('My router');
  });

  test.each(['', '  ', '\u200b \u200e'])('must have a visible character, unlike %j', name => {
    expect(validateFields({ name }).errors.name).toBe('Enter a name.');
  });

  test('counts an emoji as one of its 30 characters', () => {
    expect(validateFields({ name: '🎮'.repeat(30) }).errors.name).toBeUndefined();
  });

  test('is rejected at 31 characters', () => {
    expect(validateFields({ name: 'a'.repeat(31) }).errors.name).toContain('30 characters');
  });

  test.each(['café', 'CAFÉ ', 'Cafe\u0301'])('"%s" is a duplicate of "Café"', name => {
    expect(validateFields({ name }, ['Café']).errors.name).toBe('Another server has this name.');
  });
});
