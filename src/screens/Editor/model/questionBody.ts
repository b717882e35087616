import type {Schemas} from '../../../api/types';

type Body = Schemas['QuestionBody'];

const MARKER_PATTERN = /\{\{(\d+)\}\}/g;
/** An input shows a marker as one character, which cannot be half deleted. The first is a new blank. */
const MARKER_SYMBOLS = '⓪①②③④⑤⑥⑦⑧⑨⑩⑪⑫⑬⑭⑮⑯⑰⑱⑲⑳㉑㉒㉓㉔㉕㉖㉗㉘㉙㉚㉛㉜㉝㉞㉟㊱㊲㊳㊴㊵';
const SYMBOL_PATTERN = new RegExp(`[${MARKER_SYMBOLS}]`, 'g');
const ADJACENT_SYMBOL_PATTERN = new RegExp(`[${MARKER_SYMBOLS}](?=[${MARKER_SYMBOLS}])`, 'g');

export function insertBlankSymbol(text: string, index: number): string {
  const extendedText = text.slice(0, index) + MARKER_SYMBOLS.charAt(0) + text.slice(index);
  // Without a space between them, a row of blanks could not wrap.
  return extendedText.replace(ADJACENT_SYMBOL_PATTERN, '$& ');
}

export function convertMarkersToSymbols(text: string): string {
  return text.replace(MARKER_PATTERN, (marker, number) => MARKER_SYMBOLS[Number(number)] ?? marker);
}

export function convertSymbolsToMarkers(text: string): string {
  return text.replace(SYMBOL_PATTERN, symbol => `{{${MARKER_SYMBOLS.indexOf(symbol)}}}`);
}

export function listBlankNumbers(body: Body | null): number[] {
  const text = body ? [...body.lines, ...body.rows.flat()].join('\n') : '';
  return [...text.matchAll(MARKER_PATTERN)].map(([, number]) => Number(number));
}

export function renumberBlanks(body: Body): Body {
  let blankCount = 0;
  const renumberText = (text: string) => text.replace(MARKER_PATTERN, () => `{{${++blankCount}}}`);
  return {
    ...body,
    lines: body.lines.map(renumberText),
    rows: body.rows.map(row => row.map(renumberText)),
  };
}

export function hasRows(style: Body['style']): boolean {
  return style === 'form' || style === 'table' || style === 'posts';
}

/** Pads `texts` to `length`, or joins the surplus into the last text so that none is lost. */
function resizeTexts(texts: string[], length: number): string[] {
  return Array.from({length}, (_, index) =>
    index < length - 1 ? (texts[index] ?? '') : texts.slice(index).join(' ').trim(),
  );
}

export function changeBodyLayout(body: Body, style: Body['style'], columnCount = 2): Body {
  const rows = [...body.lines.map(line => [line]), ...body.rows];
  if (hasRows(style)) {
    return {...body, style, lines: [], rows: rows.map(row => resizeTexts(row, columnCount))};
  }
  const lines = rows.flatMap(row => resizeTexts(row, 1));
  return {...body, style, lines: style === 'comparison' ? resizeTexts(lines, 2) : lines, rows: []};
}
