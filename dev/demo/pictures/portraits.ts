import { createSvg, drawFace } from './svg';

const SKIN_COLORS = { light: '#F4CDB0', tan: '#DDA879', dark: '#8D5A3B' };
const HAIR_COLORS = {
  black: '#1E1A1C',
  brown: '#5A3820',
  blond: '#D9B25C',
  red: '#B4502A',
  gray: '#C9CCD2',
};
/** The part of each style that is behind the head. */
const HAIR_SHAPES = {
  short: '',
  long: '<path d="M70 116q0-72 58-72t58 72q0 50 12 90H58q12-40 12-90z"/>',
  bob: '<path d="M68 116q0-72 60-72t60 72q4 52-18 54H86q-22-2-18-54z"/>',
  bun: '<circle cx="128" cy="46" r="27"/>',
};

export type Appearance = [
  skin: keyof typeof SKIN_COLORS,
  hair: keyof typeof HAIR_COLORS,
  style: keyof typeof HAIR_SHAPES,
];

/** `hue` colors the background and the shirt. */
export function drawPortrait(
  [skin, hair, style]: Appearance,
  hue: number,
): string {
  return createSvg(
    256,
    256,
    `<rect width="256" height="256" fill="hsl(${hue},62%,72%)"/>
    <g opacity="0.14">${drawFace(128, 120, 190)}</g>
    <g fill="${HAIR_COLORS[hair]}">${HAIR_SHAPES[style]}</g>
    <path d="M34 256q4-64 94-68q90 4 94 68z" fill="hsl(${hue},55%,30%)"/>
    <g fill="${SKIN_COLORS[skin]}"><path d="M109 150h38v42l-19 20l-19-20z"/><path d="M109 160h38v16q-19 12-38 0z" fill="#000" opacity="0.15"/>
      <ellipse cx="128" cy="118" rx="44" ry="54"/><circle cx="84" cy="122" r="9"/><circle cx="172" cy="122" r="9"/></g>
    <path d="M108 186l20 26l-18 12l-14-32zM148 186l-20 26l18 12l14-32z" fill="#FFF"/>
    <path d="M81 118q-10-66 47-66t47 66q-6-22-20-34q-26 16-62 12q-9 8-12 22z" fill="${HAIR_COLORS[hair]}"/>
    <path d="M110 118v3M146 118v3" stroke="#241A18" stroke-width="8" stroke-linecap="round"/>
    <path d="M112 143h32q-4 13-16 13t-16-13z" fill="#FFF"/>`,
  );
}
