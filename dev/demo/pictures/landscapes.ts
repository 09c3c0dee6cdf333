import { randomLcg } from 'd3-random';
import { createSvg, defineGradient, drawFace, repeatShape } from './svg';

const PALETTES = {
  dawn: {
    sky: ['#3C5A99', '#E9A28B', '#FFE3A8'],
    sun: '#FFF6D6',
    hills: '#A58CA6',
    trees: ['#5E6C82', '#2F4A52'],
    grass: ['#9DB068', '#2F5E3B'],
  },
  day: {
    sky: ['#2F7FD6', '#8CC6F2', '#E4F3FB'],
    sun: '#FFFFFF',
    hills: '#8DB3C4',
    trees: ['#4E8A6B', '#27603F'],
    grass: ['#8FC457', '#3C8A36'],
  },
  dusk: {
    sky: ['#1E1E4F', '#A8407A', '#FFA24C'],
    sun: '#FFE9A8',
    hills: '#7A3568',
    trees: ['#47234F', '#26183A'],
    grass: ['#4A3A4A', '#14101F'],
  },
} as const;

type TimeOfDay = keyof typeof PALETTES;

function drawTreeLine(baseY: number, height: number, color: string): string {
  const random = randomLcg(height);
  const trees = repeatShape(46, index => {
    const x = index * 28 + random() * 20 - 20;
    const treeHeight = height * (0.55 + random() * 0.45);
    return random() < 0.45
      ? `<path d="M${x - 26} ${baseY}l26 ${-treeHeight * 1.15}l26 ${treeHeight * 1.15}z"/>`
      : `<ellipse cx="${x}" cy="${baseY - treeHeight * 0.3}" rx="${30 + random() * 16}" ry="${treeHeight * 0.5}"/>`;
  });
  return `<g fill="${color}">${trees}</g>`;
}

/** Sky, trees and a mown field, up to 1200 wide. */
function drawLandscape(
  timeOfDay: TimeOfDay,
  horizonY: number,
  height: number,
  sun: { x: number; y: number; radius: number },
): string {
  const palette = PALETTES[timeOfDay];
  const stripes = repeatShape(9, index => {
    const offset = index - 4.25;
    return `<path d="M${600 + offset * 150} ${horizonY}h75L${600 + (offset + 0.5) * 620} ${height}h-310z"/>`;
  });
  return `${defineGradient('sky', palette.sky)}${defineGradient('grass', palette.grass)}
    <radialGradient id="glow"><stop stop-color="${palette.sun}" stop-opacity="0.8"/><stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/></radialGradient>
    <rect width="1200" height="${horizonY}" fill="url(#sky)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius * 4}" fill="url(#glow)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius}" fill="${palette.sun}"/>
    <path d="M90 120h250m-170 26h260M700 80h190m-110 24h250" stroke="#FFF" stroke-width="26" stroke-linecap="round" opacity="0.2"/>
    <path d="M0 ${horizonY - 130}q200-90 420-20t420 20t360-40V${horizonY}H0z" fill="${palette.hills}"/>
    ${drawTreeLine(horizonY, 130, palette.trees[0])}${drawTreeLine(horizonY + 6, 84, palette.trees[1])}
    <rect y="${horizonY}" width="1200" height="${height - horizonY}" fill="url(#grass)"/>
    <g fill="#FFF" opacity="0.06">${stripes}</g>`;
}

function drawBoss(
  x: number,
  groundY: number,
  scale: number,
  flagColor: string,
): string {
  return `<g transform="translate(${x} ${groundY}) scale(${scale})">
    <ellipse cx="-26" cy="2" rx="130" ry="13" opacity="0.22"/>
    <path d="M0-250L14-14" stroke="#4B3320" stroke-width="9"/>
    <path d="M-82 0L-10-280h20L82 0M-70-48H70" fill="none" stroke="#8A5E36" stroke-width="11" stroke-linejoin="round"/>
    <path d="M0-280v-72" stroke="#EEE" stroke-width="3"/><path d="M1-352q18-7 30 2t28 4q-12 22-30 20t-28 6z" fill="${flagColor}"/>
    <circle cx="7" cy="-162" r="112" fill="#8F7238"/><circle cy="-162" r="112" fill="#D8B76A"/>
    ${drawFace(0, -162, 100)}</g>`;
}

export function drawRange(timeOfDay: TimeOfDay): string {
  const sun = { x: 880, y: timeOfDay === 'day' ? 170 : 330, radius: 62 };
  return createSvg(
    1200,
    900,
    `${drawLandscape(timeOfDay, 510, 900, sun)}
    ${drawBoss(1110, 566, 0.33, '#FADB26')}${drawBoss(1000, 596, 0.46, '#E0303A')}${drawBoss(846, 640, 0.66, '#FADB26')}
    ${drawBoss(622, 708, 0.98, '#E0303A')}${drawBoss(270, 826, 1.55, '#FADB26')}`,
  );
}

/** A recurve archer at full draw against the sun, in a story's proportions. */
export function drawArcher(timeOfDay: TimeOfDay): string {
  return createSvg(
    1000,
    1600,
    `${drawLandscape(timeOfDay, 1230, 1600, { x: 560, y: 760, radius: 230 })}
    <g transform="translate(400 700)" fill="#120E1C" stroke="#120E1C" stroke-linecap="round" stroke-linejoin="round">
      <ellipse cy="716" rx="220" ry="18" stroke="none" opacity="0.5"/>
      <ellipse cx="4" cy="-46" rx="41" ry="50"/><path d="M42-54l14 24l-14 6M-38-66q4-40 44-38t38 32l50 10z" stroke-width="6"/>
      <path d="M-36-58q-40 4-34 58" fill="none" stroke-width="20"/><path d="M-4-10v50" stroke-width="42"/>
      <path d="M-66 48H62Q50 150 42 230q16 50 16 100H-62q0-50 16-100Q-56 150-66 48z" stroke-width="26"/>
      <path d="M-74 320l-14 190l-18 186h38l40-186l28-140l26 140l40 186h38l-18-186l-16-190z" stroke-width="8"/>
      <path d="M-122 700h48M74 700h66" stroke-width="28"/>
      <g fill="none">
        <path d="M56 54L176 40" stroke-width="42"/><path d="M176 40L312 24" stroke-width="31"/>
        <path d="M-60 54L-168-8" stroke-width="42"/><path d="M-168-12L10 4" stroke-width="30"/>
        <path d="M236-350q-26 44 14 108T312-96V112q-22 82-62 146t-14 108" stroke-width="10"/>
        <path d="M310-104q22 60 8 120q12 50-8 104" stroke-width="21"/>
        <path d="M230-338L36 2L230 354" stroke-width="2.5"/><path d="M36 0H372M322-44h86v-14" stroke-width="5"/>
        <path d="M322 66H560M340 66l-84 34" stroke-width="7"/><path d="M544 66h22" stroke-width="15"/>
        <path d="M10 310l-150 130" stroke-width="38"/><path d="M10 300l104-82M14 314l112-76" stroke-width="5"/>
        <path d="M92 235l22-17M102 254l24-16" stroke-width="13"/>
      </g>
    </g>`,
  );
}
