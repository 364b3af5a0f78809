import fc from 'fast-check';
import { assertProperty } from '../../test/assertProperty';
import { toSearchKey } from './toSearchKey';

test.each([
  ['Café Légende', 'CAFE legende'],
  ['Cafe Legende', 'café'],
  ['Star Haulers', ' starhaulers '],
  ['Rune Keep™: Reborn', 'keep reborn'],
  ['King’s Road', "king's"],
  ['N.O.V.A. Drift', 'nova'],
  ['Straßenrennen', 'strassen'],
  ['Smørrebrød', 'smorrebrod'],
  ['İstanbul Yarışı', 'istanbul yarisi'],
  ['Nitro 2', 'ｎｉｔｒｏ　２'],
  ['Хранители', 'хран'],
  ['Οδύσσεια', 'ΟΔΥΣ'],
  ['伝説のドラゴン', 'ﾄﾞﾗｺﾞﾝ'],
  ['왕국의 전설', '전서'],
])('the key of "%s" contains the key of "%s"', (label, query) => {
  expect(toSearchKey(label)).toContain(toSearchKey(query));
});

test('keeps digits and non-Latin letters', () => {
  expect(toSearchKey('勇者 2048')).toBe('勇者2048');
});

test('ignores the case and the spacing of any ASCII label', () => {
  assertProperty(fc.string(), label => {
    expect(toSearchKey([...label.toUpperCase()].join(' '))).toBe(toSearchKey(label));
  });
});
