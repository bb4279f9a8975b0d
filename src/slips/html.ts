import escapeHtml from 'escape-html';

/** Markup that is safe to print. Only the `html` tag makes it. */
export interface Html {
  markup: string;
}

type Part = string | Html | Html[] | null | false;

function markupOf(part: Part | undefined): string {
  if (!part) {
    return '';
  }
  if (typeof part === 'string') {
    return escapeHtml(part);
  }
  return Array.isArray(part) ? part.map(markupOf).join('') : part.markup;
}

/** Escapes every string put into it, so that people's text stays text. */
export function html(pieces: TemplateStringsArray, ...parts: Part[]): Html {
  return {
    markup: pieces
      .map((piece, index) => piece + markupOf(parts[index]))
      .join(''),
  };
}
