// Each function returns SVG markup centered on the origin, the plate's center.
import { drawIcon, repeatShape, scatterShapes } from './svg';

export function drawEntree(iconName: string): string {
  return drawIcon(iconName, 300, 0, -6);
}

export function drawSides(leftIconName: string, rightIconName: string): string {
  return (
    drawIcon(leftIconName, 112, -100, 92, -12) +
    drawIcon(rightIconName, 100, 4, 132, 10)
  );
}

export function drawTrio(iconName: string): string {
  return (
    drawIcon(iconName, 185, 0, -78) +
    drawIcon(iconName, 185, -76, 48) +
    drawIcon(iconName, 185, 82, 58)
  );
}

export function drawBowl(
  rimColor: string,
  fillColor: string,
  ...layers: string[]
): string {
  return `<circle cy="7" r="176" opacity=".1"/><circle r="174" fill="${rimColor}"/>
    <circle r="159" opacity=".18"/><circle r="152" fill="${fillColor}"/>${layers.join('')}`;
}

export function drawNoodles(color: string, outlineColor: string): string {
  const arc =
    'd="M-46 14C-40-44 40-44 46 14" fill="none" stroke-linecap="round"';
  return scatterShapes(
    70,
    108,
    () =>
      `<path ${arc} stroke="${outlineColor}" stroke-width="14"/><path ${arc} stroke="${color}" stroke-width="10"/>`,
  );
}

export function drawGrains(color: string, count: number, radius = 142): string {
  return scatterShapes(
    count,
    radius,
    () => `<ellipse rx="8" ry="4" fill="${color}"/>`,
  );
}

export function drawChunks(
  color: string,
  count: number,
  size: number,
  cornerRadius = size / 2,
): string {
  const square = `x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" rx="${cornerRadius}"`;
  return scatterShapes(
    count,
    142 - size / 2,
    () =>
      `<rect ${square} fill="${color}" stroke="#5A2E0E" stroke-opacity=".16" stroke-width="4"/>`,
  );
}

export function drawRice(): string {
  return `<g transform="translate(-52 -46)"><circle cx="3" cy="6" r="82" opacity=".14"/>
    <circle r="80" fill="#FFFDF7"/>${drawGrains('#FFFDF7', 200, 82)}${drawGrains('#E8E0D0', 34, 70)}</g>`;
}

export function drawGreens(): string {
  return scatterShapes(16, 116, () => drawIcon('leafy-green', 112));
}

/** Arranges the icons in a circle inside a bowl. */
export function drawToppings(...iconNames: string[]): string {
  return iconNames
    .map((name, index) => {
      const angle = 0.7 + (2 * Math.PI * index) / iconNames.length;
      const distance = 50 + 7 * iconNames.length;
      return drawIcon(
        name,
        96,
        distance * Math.cos(angle),
        distance * Math.sin(angle),
      );
    })
    .join('');
}

export function drawSalmonFillet(): string {
  const stripes = repeatShape(
    6,
    index => `<path d="M${index * 40 - 112} -46q30 42 0 84"/>`,
  );
  return `<g transform="translate(8 -34) rotate(18)">
    <rect x="-148" y="-44" width="296" height="118" rx="40" fill="#B9603A"/>
    <rect x="-148" y="-62" width="296" height="118" rx="40" fill="#F98D5C"/>
    <g fill="none" stroke="#FFD2B5" stroke-width="7" stroke-linecap="round">${stripes}</g></g>`;
}

export function drawSlicedSteak(): string {
  const slices = repeatShape(6, index => {
    const height = 176 - 22 * Math.abs(index - 2.5);
    return `<rect x="${index * 47 - 146}" y="${-height / 2}" width="56" height="${height}" rx="24" fill="#C9695F" stroke="#63351F" stroke-width="13"/>`;
  });
  return `<g transform="translate(8 -44) rotate(16)">${slices}
    <g transform="scale(.9 .4)">${drawChunks('#6BAA3C', 30, 20)}</g></g>`;
}

export function drawEggHalves(): string {
  return scatterShapes(
    3,
    112,
    () =>
      '<ellipse rx="40" ry="30" fill="#FFFDF7"/><circle cx="5" r="18" fill="#F9BC2F"/>',
  );
}

export function drawPizza(): string {
  const cuts = repeatShape(
    3,
    index => `<path d="M-188 0H188" transform="rotate(${index * 60 + 15})"/>`,
  );
  return `<circle r="188" fill="#DDA155"/><circle r="176" fill="#F0C580"/><circle r="154" fill="#DB4429"/>
    ${drawChunks('#FFF6DC', 9, 54)}<g stroke="#F6F5F1" stroke-width="6">${cuts}</g>`;
}
