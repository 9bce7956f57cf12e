import { drawIcon } from './svg';

const BACKGROUND_COLORS = {
  peach: '#F6D9B8',
  green: '#D5E8CF',
  blue: '#D3E4EF',
  yellow: '#FBE7B2',
  pink: '#EBD7E3',
  sand: '#EADDD0',
  mint: '#CDE9E1',
  lilac: '#DEDAF0',
  coral: '#FAD6CF',
};

export interface PlateComposition {
  background: keyof typeof BACKGROUND_COLORS;
  /** SVG markup of the food, centered on the origin. */
  food: string;
  ingredientIcons: [string, string, string, string];
}

export const PLATE_SCENE_WIDTH = 900;

/**
 * Draws `composition` scaled to `width`. In a 900x525 picture, a square center
 * crop contains the whole plate and none of the ingredient icons.
 */
export function drawPlateScene(
  composition: PlateComposition,
  width: number,
  height: number,
): string {
  const [topLeft, topRight, bottomLeft, bottomRight] =
    composition.ingredientIcons;
  return `<filter id="plate-shadow"><feGaussianBlur stdDeviation="9"/></filter>
    <filter id="icon-shadow" color-interpolation-filters="sRGB"><feDropShadow dx="0" dy="4" stdDeviation="4" flood-opacity=".14"/></filter>
    <rect width="${width}" height="${height}" fill="${BACKGROUND_COLORS[composition.background]}"/>
    <g transform="translate(${width / 2} ${height / 2}) scale(${width / PLATE_SCENE_WIDTH})">
      <circle cx="3" cy="9" r="236" opacity=".2" filter="url(#plate-shadow)"/>
      <circle r="236" fill="#FFFFFF"/>
      <circle r="202" fill="#F6F5F1"/>
      <g filter="url(#icon-shadow)">
        ${composition.food}
        ${drawIcon(topLeft, 112, -356, -52, -10)}
        ${drawIcon(topRight, 108, 356, -44, 10)}
        ${drawIcon(bottomLeft, 108, -350, 120, 8)}
        ${drawIcon(bottomRight, 112, 352, 124, -8)}
      </g>
    </g>`;
}
