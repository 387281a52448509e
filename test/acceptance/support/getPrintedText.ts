import type { TestPhone } from '../../createTestPhone';

/** The text in the body of the first HTML document that `phone` converted. */
export function getPrintedText({ htmlToPdfConverter }: TestPhone): string {
  const html = htmlToPdfConverter.conversions[0]?.html ?? '';
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();
}
