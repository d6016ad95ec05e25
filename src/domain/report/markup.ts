// Non-ASCII is escaped too. The document's length then equals its size in bytes, and an engine
// stores its megabytes of inlined images in one byte per character instead of two.
const ESCAPED_CHARACTER_PATTERN = /[&<>"'\u0080-\uffff]/;

/** HTML that is safe to insert. It is kept in chunks, so that nesting it copies no text. */
class Markup {
  constructor(readonly chunks: string[]) {}

  get length(): number {
    return this.chunks.reduce((length, chunk) => length + chunk.length, 0);
  }

  toHtml(): string {
    return this.chunks.join('');
  }

  /** Returns the same HTML as one chunk, which is smaller to keep than many short ones. */
  joinChunks(): Markup {
    return new Markup([this.toHtml()]);
  }
}

export type { Markup };

/** Null and false render as nothing. */
export type Content = Markup | string | number | null | false | Content[];

function escapeCharacter(character: string): string {
  return ESCAPED_CHARACTER_PATTERN.test(character) ? `&#${character.codePointAt(0)};` : character;
}

function escapeText(text: string): string {
  return ESCAPED_CHARACTER_PATTERN.test(text) ? Array.from(text, escapeCharacter).join('') : text;
}

function appendContent(chunks: string[], content: Content): void {
  if (content instanceof Markup) {
    content.chunks.forEach((chunk) => chunks.push(chunk));
  } else if (Array.isArray(content)) {
    content.forEach((item) => appendContent(chunks, item));
  } else if (content !== null && content !== false) {
    chunks.push(escapeText(String(content)));
  }
}

/** A template tag that escapes every interpolated value which is not itself Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const chunks: string[] = [];
  literals.forEach((literal, index) => {
    chunks.push(literal);
    appendContent(chunks, values[index] ?? null);
  });
  return new Markup(chunks);
}
