import { defineFoods } from '../termGroup';

export const MIXTURE_TERMS = [
  // Sauces and seasonings.
  defineFoods(['eggs', 'fish', 'milk'], `caesar, ceasar, green goddess`),
  defineFoods(
    ['fish', 'soy', 'wheat'],
    `ponzu, mentsuyu, tsuyu, tentsuyu, eel sauce, unagi sauce, kabayaki`,
  ),
  defineFoods(
    ['shellfish', 'soy', 'wheat'],
    `oyster sauce, okonomiyaki sauce, yakisoba sauce, shumai, siu mai`,
  ),
  defineFoods(['fish', 'shellfish', 'soy'], `xo sauce, shacha`),
  defineFoods(['shellfish', 'milk'], `bisque, newburg, thermidor`),
  defineFoods(['shellfish', 'peanuts'], `massaman, panang, rojak`),
  defineFoods(['eggs', 'fish', 'peanuts'], `pad thai`),
  defineFoods(['peanuts', 'soy', 'wheat'], `kung pao, gong bao`),
  defineFoods(['peanuts', 'sesame', 'soy', 'wheat'], `dan dan`),
  defineFoods(['peanuts', 'soy'], `chili crisp, chile crisp, lao gan ma`),
  defineFoods(['peanuts', 'sesame'], `salsa macha, pipian`),
  defineFoods(['peanuts', 'sesame', 'tree_nuts'], `mole`),
  defineFoods(['sesame', 'tree_nuts'], `dukkah, dukka, duqqa, taratour`),
  defineFoods(['fish', 'sesame'], `furikake`),
  // Doughs and foods thickened with bread.
  defineFoods(
    ['sesame', 'soy', 'wheat'],
    `gyoza, potsticker, jiaozi, mandu, japchae, gomaae`,
  ),
  defineFoods(
    ['sesame', 'wheat'],
    `simit, kaak, koulouri, manakish, manoushe, everything bagel`,
  ),
  defineFoods(
    ['tree_nuts', 'wheat'],
    `romesco, muhammara, ajo blanco, panforte, granola, muesli`,
  ),
  // Confections and spreads.
  defineFoods(
    ['milk', 'soy'],
    `chocolate, choc, ganache, couverture, margarine, oleo, candy melts, candy bar, m and ms`,
  ),
  defineFoods(['soy'], `dark chocolate, bittersweet chocolate`),
  defineFoods(['soy', 'wheat'], `oreo, biscoff, speculoos, cookie butter`),
  defineFoods(['milk', 'wheat'], `malted milk, ovaltine, horlicks`),
  defineFoods(['milk', 'soy', 'wheat'], `kit kat, twix, maltesers`),
  defineFoods(
    ['milk', 'soy', 'tree_nuts'],
    `nutella, ferrero rocher, toblerone`,
  ),
  defineFoods(
    ['milk', 'peanuts', 'soy'],
    `reeses, butterfinger, peanut butter cup`,
  ),
  defineFoods(['eggs', 'milk', 'peanuts', 'soy'], `snickers`),
  defineFoods(
    ['milk', 'tree_nuts', 'wheat'],
    `baklava, baklawa, maamoul, florentine, polvoron, kourabiedes, halwa, soan papdi`,
  ),
  defineFoods(
    ['eggs', 'milk', 'tree_nuts', 'wheat'],
    `frangipane, financier, friand, bakewell, linzer, biscotti, cantucci, stollen, pithivier,
    paris brest, bear claw, joconde, fruitcake`,
  ),
];
