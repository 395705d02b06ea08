// Spaces, punctuation inside names, and the Latin combining marks that NFKD splits off.
const IGNORED_CHARACTERS = /[\s\-'・\u0300-\u036f]/g;

/**
 * Splits `text` around the first occurrence of `query`, ignoring width, case, macrons, hyphens and
 * the difference between ヶ and ケ. Without an occurrence, all of `text` is in `prefix`.
 *
 * @returns {{ prefix: string, match: string, suffix: string }}
 */
export function splitAtMatch(text, query) {
  const characters = [...text];
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedQuery = normalizeText(query);
  const matchOffset = normalizedCharacters.join('').indexOf(normalizedQuery);
  if (normalizedQuery === '' || matchOffset < 0) return { prefix: text, match: '', suffix: '' };

  const characterIndexByOffset = normalizedCharacters.flatMap((normalized, index) =>
    Array(normalized.length).fill(index),
  );
  const startIndex = characterIndexByOffset[matchOffset];
  const endIndex = characterIndexByOffset[matchOffset + normalizedQuery.length - 1] + 1;
  return {
    prefix: characters.slice(0, startIndex).join(''),
    match: characters.slice(startIndex, endIndex).join(''),
    suffix: characters.slice(endIndex).join(''),
  };
}

function normalizeText(text) {
  return text.normalize('NFKD').toLowerCase().replace(IGNORED_CHARACTERS, '').replace(/ヶ/g, 'ケ');
}
