import { escape } from 'es-toolkit';

/** HTML in which every interpolated value is escaped. Only `markup` can create an instance. */
class Markup {
  private readonly source: string;

  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}

export type { Markup };

type Interpolation = Markup | string | number | false | null | undefined | Interpolation[];

function serializeValue(value: Interpolation): string {
  if (value instanceof Markup) return value.toString();
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escape(String(value));
}

/**
 * The template tag for all HTML. It is not named `html`, because Prettier would then reformat the
 * templates, and whitespace is significant where line breaks are preserved.
 */
export function markup(literals: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}
