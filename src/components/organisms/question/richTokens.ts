const MARKUP_PATTERN = /(\{\{\d+\}\}|\\frac\{[^{}]*\}\{[^{}]*\})/;
const BLANK_PATTERN = /^\{\{(\d+)\}\}$/;
const FRACTION_PATTERN = /^\\frac\{([^{}]*)\}\{([^{}]*)\}$/;

export type RichToken =
  | {type: 'text'; text: string}
  | {type: 'blank'; blankIndex: number}
  | {type: 'fraction'; numerator: string; denominator: string};

/** Parses text with `{{1}}` blanks and `\frac{a}{b}` fractions. */
export function parseRichText(source: string): RichToken[] {
  return source
    .split(MARKUP_PATTERN)
    .filter(text => text !== '')
    .map((text): RichToken => {
      const [, blankNumber] = BLANK_PATTERN.exec(text) ?? [];
      const [, numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
      if (blankNumber !== undefined) {
        return {type: 'blank', blankIndex: Number(blankNumber) - 1};
      }
      if (numerator !== undefined && denominator !== undefined) {
        return {type: 'fraction', numerator, denominator};
      }
      return {type: 'text', text};
    });
}

/** Groups tokens that no space separates, such as "ye" and its blank, so that they wrap as one. */
export function groupWords(tokens: RichToken[]): RichToken[][] {
  const words: RichToken[][] = [[]];
  for (const token of tokens) {
    const pieces: RichToken[] =
      token.type === 'text'
        ? token.text.split(/[ \n]/).map(text => ({type: 'text', text}))
        : [token];
    pieces.forEach((piece, index) => {
      if (index > 0) {
        words.push([]);
      }
      if (piece.type !== 'text' || piece.text !== '') {
        words.at(-1)?.push(piece);
      }
    });
  }
  return words.filter(word => word.length > 0);
}

/** Returns `source` on one line, with text in each blank and "a/b" for each fraction. */
export function convertToPlainText(
  source: string,
  getBlankText: (blankIndex: number) => string = () => '…',
): string {
  const parenthesize = (term: string) => (/[\s+−-]/.test(term) ? `(${term})` : term);
  return parseRichText(source)
    .map(token => {
      if (token.type === 'fraction') {
        return `${parenthesize(token.numerator)}/${parenthesize(token.denominator)}`;
      }
      return token.type === 'text' ? token.text : getBlankText(token.blankIndex);
    })
    .join('');
}
