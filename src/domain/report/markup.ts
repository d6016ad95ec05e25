const SPECIAL_CHARACTER_PATTERN = /[&<>"']/g;

/** HTML that is safe to insert. Only the `markup` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

/** Null and false render as nothing. */
export type Content = Markup | string | number | null | false | Content[];

function renderContent(content: Content): string {
  if (content instanceof Markup) {
    return content.source;
  }
  if (Array.isArray(content)) {
    // Unlike join, concatenation need not copy megabytes of inlined images at every nesting level.
    return content.reduce<string>((source, item) => source + renderContent(item), '');
  }
  if (content === null || content === false) {
    return '';
  }
  return String(content).replace(SPECIAL_CHARACTER_PATTERN, (match) => `&#${match.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value which is not itself Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  let source = '';
  literals.forEach((literal, index) => {
    source += literal + renderContent(values[index] ?? null);
  });
  return new Markup(source);
}
