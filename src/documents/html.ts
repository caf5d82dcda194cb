const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` has built, and so inserts without escaping it again. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? character);
  }
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated text, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.map((text, index) => text + toMarkup(values[index])).join('') };
}
