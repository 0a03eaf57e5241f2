import { escapeHtml } from '@/utils/text';

/** Markup that is safe to embed, because `html` built it. */
export interface HtmlFragment {
  markup: string;
}

type HtmlValue = string | number | HtmlFragment | HtmlFragment[];

function serializeValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  return Array.isArray(value) ? value.map(serializeValue).join('') : value.markup;
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): HtmlFragment {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
