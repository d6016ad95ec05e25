// Non-ASCII is escaped too: one such character doubles the memory of the whole document, which
// holds megabytes of inlined images.
const ESCAPED_CHARACTER_PATTERN = /[&<>"'\u0080-\uffff]/;

const MAX_COPIED_LENGTH = 256;

/** HTML that is safe to insert. Only the `markup` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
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

/**
 * join copies its parts, and concatenation keeps a tree of them. Copying suits the many short
 * pieces of a table row, but not megabytes of images at every nesting level.
 */
function joinSources(sources: string[]): string {
  return sources.some((source) => source.length > MAX_COPIED_LENGTH)
    ? sources.reduce((joined, source) => joined + source)
    : sources.join('');
}

function renderContent(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    return joinSources(content.map(renderContent));
  }
  if (content === null || content === false) {
    return '';
  }
  return escapeText(String(content));
}

/** A template tag that escapes every interpolated value which is not itself Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  const sources = literals.flatMap((literal, index) => [
    literal,
    renderContent(values[index] ?? null),
  ]);
  return new Markup(joinSources(sources));
}
