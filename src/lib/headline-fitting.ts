const FONT_SIZES = [40, 36, 32, 28, 24, 21, 18, 16, 14];
const MIN_FONT_SIZE = 12;
/** Below this size, wrapping a name looks better than shrinking it further. */
const MIN_SINGLE_LINE_SIZE = 32;

export const HEADLINE_LINE_HEIGHT = 1.15;

/** Returns a generous width for `word` in a heavy system font, in multiples of the font size. */
function estimateWidth(word: string): number {
  return [...word].reduce((width, character) => {
    const isFullWidth = (character.codePointAt(0) ?? 0) >= 0x2600 || /[MWmw@]/.test(character);
    if (isFullWidth) return width + 1.05;
    return width + (character === character.toLowerCase() ? 0.58 : 0.74);
  }, 0);
}

function countLines(text: string, lineWidth: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const wordWidth of text.split(' ').map(estimateWidth)) {
    if (usedWidth > 0 && usedWidth + wordWidth > lineWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word wider than the line breaks across several.
    lineCount += Math.floor(wordWidth / lineWidth);
    usedWidth += (wordWidth % lineWidth) + 0.25;
  }
  return lineCount;
}

/** Returns the largest font size at which `paragraphs` fit `box`, preferring fewer breaks. */
export function fitHeadline(paragraphs: string[], box: { width: number; height: number }): number {
  const widestWord = Math.max(...paragraphs.flatMap((text) => text.split(' ')).map(estimateWidth));
  const fittingSizes = FONT_SIZES.filter((fontSize) => {
    const lineCounts = paragraphs.map((text) => countLines(text, box.width / fontSize));
    return lineCounts.reduce((a, b) => a + b) * fontSize * HEADLINE_LINE_HEIGHT <= box.height;
  });
  const widestParagraph = Math.max(...paragraphs.map(estimateWidth));
  const singleLineSize = fittingSizes.find(
    (fontSize) => fontSize >= MIN_SINGLE_LINE_SIZE && widestParagraph * fontSize <= box.width,
  );
  const unbrokenSize = fittingSizes.find((fontSize) => widestWord * fontSize <= box.width);
  return singleLineSize ?? unbrokenSize ?? fittingSizes[0] ?? MIN_FONT_SIZE;
}
