// Generates the dish pictures, the sample proof photo and the Welcome picture.
// Usage and credits: dev/seed/pictures/README.md.
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';
import { SEED_DISHES } from '../seed/data/dishes';
import { BOWL_COMPOSITIONS } from './pictures/bowlCompositions';
import {
  DOORSTEP_HEIGHT,
  DOORSTEP_WIDTH,
  drawDoorstepScene,
  WORDMARK_BOUNDS,
} from './pictures/doorstep';
import { ENTREE_COMPOSITIONS } from './pictures/entreeCompositions';
import { drawPlateScene, PLATE_SCENE_WIDTH } from './pictures/plate';
import { buildSvgDocument, loadIconSet } from './pictures/svg';

const [packageDirectory] = process.argv.slice(2);
if (!packageDirectory) {
  throw new Error(
    'missing argument: the directory in which @iconify-json/fluent-emoji is installed',
  );
}
const iconSet = loadIconSet(packageDirectory);

function resolveRepositoryPath(relativePath: string): string {
  return fileURLToPath(new URL(`../../${relativePath}`, import.meta.url));
}

function renderDish(slug: string, width: number, height: number): Sharp {
  const composition = ENTREE_COMPOSITIONS[slug] ?? BOWL_COMPOSITIONS[slug];
  if (!composition) {
    throw new Error(`no composition for slug ${slug}`);
  }
  const scene = drawPlateScene(composition, width, height);
  return sharp(buildSvgDocument(width, height, scene, iconSet));
}

await Promise.all([
  ...SEED_DISHES.map(({ slug }) =>
    renderDish(slug, PLATE_SCENE_WIDTH, 525)
      .webp({ quality: 84, smartSubsample: true })
      .toFile(resolveRepositoryPath(`dev/seed/pictures/${slug}.webp`)),
  ),
  renderDish('avocado-garden-bowl', 1020, 510)
    .removeAlpha()
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(resolveRepositoryPath('mobile/assets/images/welcome.png')),
  sharp(
    buildSvgDocument(
      DOORSTEP_WIDTH,
      DOORSTEP_HEIGHT,
      drawDoorstepScene(),
      iconSet,
    ),
  )
    .composite([
      {
        left: WORDMARK_BOUNDS.left,
        top: WORDMARK_BOUNDS.top,
        input: {
          text: {
            text: '<span foreground="#B5322C">noonplate</span>',
            font: 'Inter Bold',
            fontfile: resolveRepositoryPath(
              'mobile/assets/fonts/Inter-Bold.ttf',
            ),
            width: WORDMARK_BOUNDS.width,
            height: WORDMARK_BOUNDS.height,
            rgba: true,
          },
        },
      },
    ])
    .jpeg({ quality: 85, mozjpeg: true })
    .toFile(resolveRepositoryPath('dev/seed/pictures/proof-photo.jpg')),
]);
