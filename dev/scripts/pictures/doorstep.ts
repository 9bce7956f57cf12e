import { repeatShape } from './svg';

export const DOORSTEP_WIDTH = 900;
export const DOORSTEP_HEIGHT = 1200;

/** The area of the bag over which the wordmark is composited. */
export const WORDMARK_BOUNDS = { left: 310, top: 922, width: 240, height: 60 };

function drawDoor(): string {
  const panels = repeatShape(4, index => {
    const x = 215 + (index % 2) * 250;
    const y = index < 2 ? -60 : 400;
    return `<rect x="${x}" y="${y}" width="200" height="320" rx="4" fill="#27505C" stroke="#1F424D" stroke-width="6"/>
      <rect x="${x + 24}" y="${y + 24}" width="152" height="272" rx="3" fill="#34677A"/>`;
  });
  return `<rect width="900" height="840" fill="#E7DFD3"/>
    <rect y="770" width="900" height="70" fill="#F7F4EE"/>
    <rect x="110" y="-4" width="680" height="844" fill="#FCFAF6" stroke="#D8D0C3" stroke-width="3"/>
    <rect x="155" width="590" height="825" fill="#2F5E6E"/>${panels}
    <rect x="155" y="818" width="590" height="22" fill="#A9A297"/>
    <circle cx="704" cy="250" r="19" fill="#D9B25F"/><rect x="701" y="240" width="6" height="20" rx="3" fill="#7B5F25"/>
    <circle cx="704" cy="330" r="29" fill="#B58E3E"/><circle cx="702" cy="327" r="21" fill="#E8C676"/>`;
}

function drawFloor(): string {
  const joints = repeatShape(
    9,
    index => `<path d="M${index * 120 - 30} 840L${index * 180 - 270} 1200"/>`,
  );
  const matRibs = repeatShape(
    13,
    index =>
      `<path d="M${182 - index * 5.5} ${900 + index * 16}h${536 + index * 11}"/>`,
  );
  return `<rect y="840" width="900" height="360" fill="#CBC3B8"/>
    <g stroke="#B5AC9F" stroke-width="3">${joints}<path d="M0 960H900M0 1150H900"/></g>
    <path d="M165 880H735L820 1115H80Z" fill="#6A5546" stroke="#43362D" stroke-width="18" stroke-linejoin="round"/>
    <g stroke="#5A483B" stroke-width="6" stroke-linecap="round">${matRibs}</g>`;
}

function drawBag(): string {
  return `<filter id="bag-shadow" y="-100%" height="300%"><feGaussianBlur stdDeviation="12"/></filter>
    <ellipse cx="470" cy="1030" rx="225" ry="32" opacity=".45" filter="url(#bag-shadow)"/>
    <path d="M395 610C395 465 545 465 545 610" fill="none" stroke="#A67B48" stroke-width="13"/>
    <path d="M275 620L335 592H635L585 620Z" fill="#8E683B"/>
    <path d="M585 620L635 592L650 1000L595 1040Z" fill="#BD915A"/>
    <path d="M610 608L622 960L595 1040M622 960L650 1000" fill="none" stroke="#A67B48" stroke-width="3"/>
    <path d="M275 620H585L595 1040H265Z" fill="#DDB47C"/>
    <path d="M355 650C345 485 515 485 505 650" fill="none" stroke="#C4975E" stroke-width="13" stroke-linecap="round"/>
    <g transform="translate(430 800)">
      <circle r="92" fill="#F24F48"/>
      <path d="M-42 26a42 42 0 0 1 84 0Z" fill="#FFFFFF"/>
      <path d="M-54 42H54M0-34V-52M-38-20L-50-33M38-20L50-33" stroke="#FFFFFF" stroke-width="9" stroke-linecap="round"/>
    </g>`;
}

/** Draws a Noonplate paper bag on a doormat in front of a door. */
export function drawDoorstepScene(): string {
  return drawDoor() + drawFloor() + drawBag();
}
