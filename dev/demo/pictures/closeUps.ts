import { randomLcg, randomNormal } from 'd3-random';
import { createSvg, defineGradient, drawFace, repeatShape } from './svg';

/** Where arrows strike, in pixels from the face's center, and the angle at which each stands. */
const GROUP = [
  { x: 22, y: -58, angle: 17 },
  { x: -48, y: -34, angle: 24 },
  { x: 58, y: 12, angle: 27 },
  { x: 4, y: 6, angle: 35 },
  { x: -14, y: 62, angle: 41 },
  { x: -84, y: 44, angle: 52 },
];

/** An arrow from the origin along the x axis, with its nock at `length`. */
function drawArrow(length: number, vaneColor: string): string {
  return `<path d="M0 0H${length}" stroke="#15161A" stroke-width="11" stroke-linecap="round"/>
    <path d="M4-2.5H${length}" stroke="#FFF" stroke-width="2" opacity="0.35"/>
    <g transform="translate(${length} 0)" fill="${vaneColor}">
      <path d="M-150 0H0" stroke="#F4F4F4" stroke-width="12"/><path d="M-160 0h7" stroke="#D9B44A" stroke-width="12"/>
      <path d="M-126-5Q-70-38-30-36q12 6 8 31zM-126 5Q-70 38-30 36q12-6 8-31z"/>
      <path d="M-126 5Q-70 38-30 36q12-6 8-31z" fill="#000" opacity="0.22"/><path d="M-126 0L-24-4v7z"/>
      <path d="M0-7h34v5H20v4h14v5H0z"/>
    </g>`;
}

export function drawGroup(
  vaneColor: string,
  arrowCount = GROUP.length,
): string {
  const getHoleOffset = randomNormal.source(randomLcg(7))(0, 95);
  const holes = repeatShape(
    70,
    () => `<circle cx="${getHoleOffset()}" cy="${getHoleOffset()}" r="3.5"/>`,
  );
  const arrows = GROUP.slice(0, arrowCount);
  const shadows = arrows.map(
    ({ x, y, angle }) =>
      `<path transform="translate(${x} ${y}) rotate(${105 + angle / 2})" d="M0-4H300l70-22l10 22h30v8h-30l-10 22l-70-22H0z"/>`,
  );
  const shafts = arrows.map(
    ({ x, y, angle }) =>
      `<g transform="translate(${x} ${y}) rotate(${angle}) scale(1.15)">${drawArrow(410, vaneColor)}</g>`,
  );
  return createSvg(
    1200,
    900,
    `<rect width="1200" height="900" fill="#C9A85C"/>
    <g transform="translate(500 380)">${drawFace(0, 0, 800)}
      <g opacity="0.5">${holes}</g><g opacity="0.18">${shadows.join('')}</g>${shafts.join('')}
    </g>`,
  );
}

function drawWorkbench(): string {
  const random = randomLcg(3);
  const grain = repeatShape(
    70,
    () =>
      `<path d="M${random() * 1400 - 400} ${random() * 900}q200 ${random() * 16 - 8} ${300 + random() * 400} 0"/>`,
  );
  return `${defineGradient('wood', ['#9A6A3E', '#6B4426'])}<rect width="1200" height="900" fill="url(#wood)"/>
    <g fill="none" stroke="#2E1A0C" stroke-width="2" opacity="0.2">${grain}</g>
    <path d="M0 210H1200M0 450H1200M0 690H1200" stroke="#2E1A0C" stroke-width="5" opacity="0.6"/>`;
}

export function drawFletchedArrows(vaneColors: [string, string]): string {
  const arrows = repeatShape(
    6,
    index => `<g transform="translate(${-420 + index * 62} ${640 + index * 128}) rotate(-24) scale(1.7)">
    <path d="M0 13H800" stroke="#000" stroke-width="13" opacity="0.25"/>${drawArrow(790 - index * 6, vaneColors[index % 2 === 0 ? 0 : 1])}</g>`,
  );
  return createSvg(1200, 900, drawWorkbench() + arrows);
}

export function drawMedal(): string {
  const rings = repeatShape(4, index => `<circle r="${24 + index * 32}"/>`);
  return createSvg(
    1200,
    900,
    `${drawWorkbench()}${defineGradient('gold', ['#FFF0A6', '#E7B52F', '#A9720F'])}
    <g transform="translate(330 470) rotate(-9)"><rect x="-392" y="-388" width="800" height="800" opacity="0.25"/>
      <rect x="-400" y="-400" width="800" height="800" fill="#F6F3EA"/>${drawFace(0, 0, 380)}
      <path d="M8-14h0M-20 9h0M24 22h0M-6 30h0M-34-26h0M48-8h0M2 4h0M-58 20h0" stroke="#3A2A14" stroke-width="10" stroke-linecap="round"/></g>
    <g transform="translate(830 570) rotate(14)">
      <g stroke-width="104"><path d="M0-230L-230-760" stroke="#17479A"/><path d="M0-230L200-760" stroke="#2266CC"/></g>
      <path d="M0-230L200-760M-44-332L-230-760" stroke="#FFF" stroke-width="22"/>
      <rect x="-62" y="-250" width="124" height="44" rx="8" fill="url(#gold)"/><path d="M0-210v30" stroke="#C8921F" stroke-width="34"/>
      <circle cx="16" cy="14" r="192" opacity="0.35"/><circle r="190" fill="url(#gold)"/><circle r="164" fill="url(#gold)" transform="rotate(160)"/>
      <g fill="none" stroke="#8A5A08" stroke-width="7" stroke-linecap="round">${rings}<path d="M0 0L100-100m-22 22v-24m0 24h24m-12-12v-24m0 24h24"/></g>
    </g>`,
  );
}
