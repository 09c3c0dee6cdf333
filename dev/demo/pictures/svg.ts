import sharp from 'sharp';

const RING_COLORS = ['#F6F3EA', '#22242A', '#1BA7D6', '#E0303A', '#FADB26'];

export function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** A top-to-bottom gradient with evenly spaced stops, for use as `url(#id)`. */
export function defineGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** The inner `ringCount` rings of a ten-ring face whose full radius is `radius`. */
export function drawFace(
  x: number,
  y: number,
  radius: number,
  ringCount = 10,
): string {
  const rings = repeatShape(ringCount, index => {
    const ringNumber = ringCount - index;
    const fill = RING_COLORS[Math.floor((10 - ringNumber) / 2)];
    return `<circle r="${ringNumber}" fill="${fill}" stroke="${ringNumber === 7 ? '#DDD' : '#222'}"/>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${radius / 10})" stroke-width="0.025">${rings}
    <circle r="0.5" fill="none" stroke="#222"/><path d="M-.08 0h.16M0-.08v.16" stroke="#222"/></g>`;
}

export function createSvg(
  width: number,
  height: number,
  content: string,
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}
    <radialGradient id="vignette" r="0.78"><stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.35"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#vignette)"/></svg>`;
}

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg))
    .jpeg({ quality: 95, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
