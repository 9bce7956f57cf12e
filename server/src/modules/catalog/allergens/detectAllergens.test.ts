import { describe, expect, it } from 'vitest';
import { detectAllergens } from './detectAllergens';

// All cases are model-labelled.
const SAFE_INGREDIENTS = `eggplant, nutmeg, butternut squash, buckwheat, buckwheat flour, cocoa butter,
    water chestnut, oyster mushroom, king oyster mushroom, lobster mushroom, crab apple,
    butter lettuce, butter beans, butterhead lettuce, apple butter, cream of tartar,
    custard apple, nutritional yeast, tiger nut, pineapple, chickpeas, chickpea flour,
    rice flour, glutinous rice, rice noodles, rice milk, oat milk, corn tortilla, cornstarch,
    spaghetti squash, zucchini noodles, breadfruit, sunflower seed butter, pumpkin seeds,
    green peas, veggie sticks, quinoa, teff, millet, polenta, brown rice, lentils, black beans,
    chicken breast, ground beef, lamb, avocado, spinach, broccoli, sweet potato, tomato, garlic,
    olive oil, honey, celery, mustard seed, coconut, coconut milk, coconut cream, coconut oil,
    coconut flour, coconut aminos, chestnut, ginkgo nut, cola nut, shea butter, barley,
    pearl barley, rye, rye flour, chicken broth, crumbled bacon, San Marzano tomatoes,
    Shaoxing wine, Swiss chard, tart cherries, aji amarillo, ras el hanout, cremini, cassava,
    pasilla chiles, channa dal, simple syrup, curaçao, limeade, chicharron, cachaça, makhana,
    arepa flour, donut peaches, ladyfinger bananas`;

const ALLERGENIC_INGREDIENTS: [string[], string][] = [
  [
    ['shellfish'],
    `oyster, mussel, clam, scallop, squid, calamari, octopus, abalone, crawfish, langoustine,
    belacan, vongole, saeujeot, opihi, Panopea generosa`,
  ],
  [['soy'], `soybean oil, miso, natto, yuba, lecithin, taosi, E322`],
  [['peanuts'], `peanut oil, satay sauce, arachis oil, domoda`],
  [
    ['soy', 'wheat'],
    `soy sauce, teriyaki sauce, hoisin sauce, shoyu, black bean garlic sauce`,
  ],
  [['eggs', 'wheat'], `egg pasta, egg noodles`],
  [
    ['wheat'],
    `spaghetti, penne, orzo, udon, panko, breadcrumbs, croutons, pita, flour tortilla,
    all-purpose flour, farro, ramen noodles, wheat gluten, tipo 00, strozzapreti, strangozzi`,
  ],
  [['eggs'], `mayonnaise, aioli, lysozyme, E1105, phosvitin`],
  [['milk', 'tree_nuts'], `pesto`],
  [['sesame'], `hummus, za'atar, halva, gingelly oil, surigoma`],
  [
    ['fish'],
    `worcestershire sauce, dashi, bonito flakes, lox, catfish, branzino, Gadus morhua, mentaiko,
    boquerones, lavaret, Sardinops sagax`,
  ],
  [['eggs', 'fish', 'milk'], `caesar dressing`],
  [
    ['tree_nuts'],
    `marzipan, pine nuts, almond milk, almond butter, cashew cream, Corylus avellana, kaju, kasuy`,
  ],
  [
    ['milk'],
    `tzatziki, parmesan, burrata, half-and-half, queso fresco, alfredo sauce, sodium caseinate,
    Époisses, khoa, Cahill's porter, Boar's Head cheese, garlic butter potatoes`,
  ],
  [['eggs', 'milk'], `hollandaise`],
  [['eggs', 'milk', 'wheat'], `brioche`],
  [['milk', 'wheat'], `naan, bechamel sauce`],
  [['sesame', 'wheat'], `sesame seed bun`],
];

describe('detectAllergens', () => {
  it.each(SAFE_INGREDIENTS.split(/,\s+/))(
    'detects nothing in %s',
    ingredient => {
      expect(detectAllergens(ingredient)).toEqual([]);
    },
  );

  describe.each(ALLERGENIC_INGREDIENTS)(
    'detects %j',
    (expectedAllergens, ingredientList) => {
      it.each(ingredientList.split(/,\s+/))('in %s', ingredient => {
        expect(detectAllergens(ingredient)).toEqual(
          expect.arrayContaining(expectedAllergens),
        );
      });
    },
  );

  it.each([
    ['ANCHOVIES', ['fish']],
    ['Crème Fraîche', ['milk']],
    ['octopuses', ['shellfish']],
    ['pine-nuts', ['tree_nuts']],
    ['soymilk', ['soy']],
    ['egg plant', []],
    ['monkfish', ['fish']],
    ['flatbreads', ['wheat']],
    ['2eggs', ['eggs']],
    ['1/2 cup (120 ml) milk', ['milk']],
    ['mozarella', ['milk']],
    ['fettucini', ['wheat']],
    ['hazlenut', ['tree_nuts']],
    ['', []],
  ])('normalizes the spelling of %j', (ingredient, expectedAllergens) => {
    expect(detectAllergens(ingredient)).toEqual(expectedAllergens);
  });

  it.each([
    ['oat milk yogurt', []],
    ['cashew cream cheese', ['tree_nuts']],
    ['peanut butter', ['peanuts']],
    ['almond flour', ['tree_nuts']],
    ['rice vermicelli noodles', []],
    ['walnut cream cheese', ['milk', 'tree_nuts']],
    ['rice, flour', ['wheat']],
    ['imitation crab', ['eggs', 'fish', 'shellfish', 'wheat']],
  ])(
    'gives the allergens of the base of %j',
    (ingredient, expectedAllergens) => {
      expect(detectAllergens(ingredient)).toEqual(expectedAllergens);
    },
  );

  it.each([
    ['vegan mayo', []],
    ['vegan mayo, egg', ['eggs']],
    ['vegan mayo egg', ['eggs']],
    ['vegan sausage with cheddar', ['milk']],
    ['vegan parmesan cheese', []],
    ['gluten-free soy sauce', ['soy']],
    ['gluten-free wheat starch', ['wheat']],
    ['gluten-free pasta and croutons', ['wheat']],
    ['pasta (gluten-free)', []],
    ['butter, vegan, bread', ['milk', 'wheat']],
    ['dairy-free pesto', ['tree_nuts']],
    ['nut-free pesto (basil, pine nuts, parmesan)', ['milk', 'tree_nuts']],
    ['peanut-free almond butter', ['tree_nuts']],
    ['lactose-free milk', ['milk']],
    ['non-dairy creamer', ['milk']],
    ['egg free range', ['eggs']],
    ['no 1 wheat', ['wheat']],
  ])(
    'limits the scope of the qualifier in %j',
    (ingredient, expectedAllergens) => {
      expect(detectAllergens(ingredient)).toEqual(expectedAllergens);
    },
  );
});
