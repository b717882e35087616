import type {Schemas} from '../../../api/types';
import {splitSentences} from '../../../components/organisms/passage/passageText';
import {EMPTY_LINE} from './emptyValues';

type Track = Schemas['Track'];
type Line = Schemas['TrackLine'];

/** Up to three capitalised words or numbers before a colon: "Dr Lee:", "Speaker 2:". */
const SPEAKER_PATTERN = /^([A-ZÀ-Þ][^\s:]*(?: [A-ZÀ-Þ\d][^\s:]*){0,2}):(?:\s+|$)/;

function formatLine({speaker, text}: Line): string {
  return speaker === '' ? text : `${speaker}: ${text}`;
}

export function formatTranscript(lines: Line[]): string {
  return lines.map(formatLine).join('\n');
}

/**
 * Returns one line for each sentence. A speaker continues until the next one is named. A paragraph
 * that equals one of `currentLines` stays one line and keeps its times.
 */
export function parseTranscript(transcript: string, currentLines: Line[] = []): Line[] {
  const unmatchedLines = new Set(currentLines);
  let speaker = '';
  return transcript.split('\n').flatMap(rawParagraph => {
    const paragraph = rawParagraph.trim();
    speaker = SPEAKER_PATTERN.exec(paragraph)?.[1] ?? speaker;
    const line = [...unmatchedLines].find(candidate => formatLine(candidate) === paragraph);
    if (line) {
      unmatchedLines.delete(line);
      return [line];
    }
    return splitSentences(paragraph.replace(SPEAKER_PATTERN, '')).map(sentence => ({
      ...EMPTY_LINE,
      speaker,
      text: sentence.trim(),
    }));
  });
}

export function hasUntimedLines({lines}: Track): boolean {
  return lines.some(line => line.startMs === null || line.endMs === null);
}

/** Times that belong to a replaced file are removed. Subtitles imported before any file keep theirs. */
export function attachMedia(track: Track, media: Schemas['UploadedMedia']): Track {
  const lines =
    track.mediaKey === null
      ? track.lines
      : track.lines.map(({speaker, text}) => ({...EMPTY_LINE, speaker, text}));
  return {...media, voices: {}, lines};
}

/** Applies an alignment to the lines that were not edited while it ran. */
export function applyAlignment(
  track: Track,
  request: Schemas['AlignmentRequest'],
  timedLines: Line[],
): Track {
  if (track.mediaKey !== request.mediaKey) {
    return track;
  }
  if (track.lines.length === 0) {
    return {...track, lines: timedLines};
  }
  const lines = track.lines.map((line, index) => {
    const timedLine = timedLines[index];
    return timedLine?.text === line.text
      ? {...line, startMs: timedLine.startMs, endMs: timedLine.endMs}
      : line;
  });
  return {...track, lines};
}
