import { encode } from 'html-entities';
import { PAGE_COLORS, RULE_WIDTH, type Page } from './pageLayout';

/** `language` selects the system's Chinese, Japanese or Korean forms of shared characters. */
export function renderPageHtml(
  { viewBox, boxes, texts }: Page,
  language: string,
): string {
  const rectElements = boxes.map(
    ({ x, y, width, height, fill }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`,
  );
  const textElements = texts.map(
    ({ text, x, y, fontSize, fontWeight, textAnchor }) =>
      `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="${fontWeight}" text-anchor="${textAnchor}">${encode(text)}</text>`,
  );
  return `<!doctype html>
<html lang="${encode(language)}">
<meta charset="utf-8">
<style>
@page { size: A4; margin: 0 }
body { margin: 0; font-family: Helvetica, Roboto, Arial, sans-serif }
svg { display: block; width: 100% }
</style>
<svg viewBox="${viewBox}">
<g stroke="${PAGE_COLORS.rule}" stroke-width="${RULE_WIDTH}">${rectElements.join('')}</g>
<g fill="${PAGE_COLORS.ink}">${textElements.join('')}</g>
</svg>
</html>`;
}
