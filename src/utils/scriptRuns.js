// CJK punctuation, kana, kanji and full-width forms.
const JAPANESE_RUN =
  /([\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef\u{20000}-\u{2ffff}]+)/u;

/**
 * Splits text where it changes between Japanese and any other script.
 *
 * @param {string} text
 * @returns {{ text: string, isJapanese: boolean }[]}
 */
export function splitScriptRuns(text) {
  // String.split puts the captured separators at the odd indexes.
  return text
    .split(JAPANESE_RUN)
    .map((runText, index) => ({ text: runText, isJapanese: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}
