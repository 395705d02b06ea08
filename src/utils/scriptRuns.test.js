import { splitScriptRuns } from './scriptRuns';

test('figures are split from Japanese text', () => {
  expect(splitScriptRuns('𠮷田 2名')).toEqual([
    { text: '𠮷田', isJapanese: true },
    { text: ' 2', isJapanese: false },
    { text: '名', isJapanese: true },
  ]);
});
