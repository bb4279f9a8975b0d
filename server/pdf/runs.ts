import createBidi from 'bidi-js';
import type { Face } from './fonts';

/** A stretch of a line that pdfkit can shape by itself: one font and one direction. */
export interface Run {
  text: string;
  face: Face;
}

type Direction = 'ltr' | 'rtl';

const bidi = createBidi();

const ARABIC_WORD = String.raw`(?:(?=\p{L})\p{scx=Arabic}\p{M}*)+`;
const DEVANAGARI_WORD = String.raw`(?:[\p{sc=Devanagari}।॥][\p{M}\u200c\u200d]*)+`;
const LATIN_WORD = String.raw`(?:[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]\p{M}*)+`;
const PLAIN = String.raw`[^\d\p{sc=Devanagari}।॥]`;

// pdfkit keeps every word that it has shaped. Cut after each third digit, the numbers of 20,000
// rows come to a few thousand different pieces, which saves most of the time and the memory.
const LEFT_TO_RIGHT_PIECES = new RegExp(
  String.raw`${DEVANAGARI_WORD}|(?:${PLAIN}*\d){3}|(?:${PLAIN}|\d)+`,
  'gu',
);
// Spaces, digits and brackets go one by one, as each takes its direction from its neighbours.
const TWO_WAY_PIECES = new RegExp(
  `${ARABIC_WORD}|${DEVANAGARI_WORD}|${LATIN_WORD}|.`,
  'gu',
);

// pdfkit throws on a mark over these two Arabic signs, and one name must not fail a report.
const UNPLACEABLE_MARKS = /(?<=[\u0674\u06e6])\p{M}+/gu;
// Direction marks and the Persian half-space have done their work once a line is cut and ordered.
const INVISIBLE = /^\p{Cf}$/u;

/** Text reads in the direction of its first letter. */
export function directionOf(text: string): Direction {
  return /^\P{L}*\p{sc=Arabic}/u.test(text) ? 'rtl' : 'ltr';
}

/** The runs of one line, from left to right on the page. */
export function runsOf(line: string, direction: Direction): Run[] {
  const pieces =
    direction === 'rtl' || /\p{scx=Arabic}/u.test(line)
      ? inVisualOrder(line.replace(UNPLACEABLE_MARKS, ''), direction)
      : (line.match(LEFT_TO_RIGHT_PIECES) ?? []);
  return pieces.map(text => ({ text, face: faceOf(text) }));
}

function inVisualOrder(line: string, direction: Direction): string[] {
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);
  const pieceAt = new Map(
    [...line.matchAll(TWO_WAY_PIECES)].map(piece => [piece.index, piece[0]]),
  );
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap(index => mirrored.get(index) ?? pieceAt.get(index) ?? [])
    .filter(piece => !INVISIBLE.test(piece));
}

function faceOf(piece: string): Face {
  if (/^\p{scx=Arabic}/u.test(piece)) {
    return 'arabic';
  }
  return /^[\p{sc=Devanagari}।॥]/u.test(piece) ? 'devanagari' : 'latin';
}
