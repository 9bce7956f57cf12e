import { readFileSync } from 'node:fs';
import path from 'node:path';

/** SVG markup of each Fluent Emoji icon, by Iconify name. */
type IconSet = Record<string, { body: string }>;

const GOLDEN_ANGLE_DEGREES = 137.508;

export function loadIconSet(packageDirectory: string): IconSet {
  const iconsPath = path.resolve(
    packageDirectory,
    'node_modules/@iconify-json/fluent-emoji/icons.json',
  );
  return (JSON.parse(readFileSync(iconsPath, 'utf8')) as { icons: IconSet })
    .icons;
}

/** References the icon `name`, centered on (`x`, `y`). */
export function drawIcon(
  name: string,
  size: number,
  x = 0,
  y = 0,
  rotationDegrees = 0,
): string {
  return `<use href="#icon-${name}" transform="translate(${x} ${y}) rotate(${rotationDegrees}) scale(${size / 32}) translate(-16 -16)"/>`;
}

export function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Distributes `count` shapes evenly over a disc of `radius` at the origin. */
export function scatterShapes(
  count: number,
  radius: number,
  drawShape: (index: number) => string,
): string {
  return repeatShape(count, index => {
    const distance = radius * Math.sqrt((count - index - 0.5) / count);
    return `<g transform="rotate(${index * GOLDEN_ANGLE_DEGREES}) translate(${distance} 0) rotate(${index * index * 29})">${drawShape(index)}</g>`;
  });
}

/** Wraps `content` in a document that defines every icon it references. */
export function buildSvgDocument(
  width: number,
  height: number,
  content: string,
  iconSet: IconSet,
): Buffer {
  const iconNames = new Set(content.match(/(?<=href="#icon-)[^"]+/g));
  const definitions = [...iconNames].map(name => {
    const icon = iconSet[name];
    if (!icon) {
      throw new Error(`iconSet has no icon named ${name}`);
    }
    return `<g id="icon-${name}">${icon.body}</g>`;
  });
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><defs>${definitions.join('')}</defs>${content}</svg>`,
  );
}
