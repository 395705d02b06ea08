import { splitAtMatch } from './textMatch';

test.each([
  ['Izukyu-Shimoda', 'shimo', 'Izukyu-[Shimo]da'],
  ['Izu-Kogen', 'izu ko', '[Izu-Ko]gen'],
  ['Jōgasaki Coast', 'joga', '[Jōga]saki Coast'],
  ['Atami', 'ＡＴＡ', '[Ata]mi'],
  ['城ヶ崎海岸', '城ケ崎', '[城ヶ崎]海岸'],
  ['伊豆シャボテン公園', 'ｼｬﾎﾞﾃﾝ', '伊豆[シャボテン]公園'],
  ['𠮷佐美', '佐美', '𠮷[佐美]'],
  ['修善寺', 'しゅぜんじ', '修善寺[]'],
  ['Atami', '.*', 'Atami[]'],
  ['Izu-Kogen', '-', 'Izu-Kogen[]'],
])('splitAtMatch(%s, %s) gives %s', (text, query, expected) => {
  const { prefix, match, suffix } = splitAtMatch(text, query);

  expect(`${prefix}[${match}]${suffix}`).toBe(expected);
});
