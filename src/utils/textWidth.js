import { splitScriptRuns } from './scriptRuns';

/** The mean width of a semibold character, as a fraction of the font size. */
const CHARACTER_WIDTH = { latin: 0.59, japanese: 1.04 };

/** Estimates a line's width in points, for layout decisions that precede rendering. */
export function estimateTextWidth(text, fontSize) {
  return splitScriptRuns(text).reduce((width, run) => {
    const characterWidth = run.isJapanese ? CHARACTER_WIDTH.japanese : CHARACTER_WIDTH.latin;
    return width + run.text.length * characterWidth * fontSize;
  }, 0);
}
