const SYMBOL_PATTERN = /[™®©]/g;
/** Hermes calls into the platform for each `normalize`, which ASCII text does not need. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2000-\u206f]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_SPELLINGS).join('')}]`, 'g');

/** Removes the differences that a search ignores: case, accents, width, spaces and punctuation. */
export function toSearchKey(text: string): string {
  return text
    .replace(SYMBOL_PATTERN, '')
    .replace(NON_ASCII_PATTERN, characters => characters.normalize('NFKD'))
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(SEPARATOR_PATTERN, '')
    .replace(LETTER_PATTERN, letter => LETTER_SPELLINGS[letter]);
}
