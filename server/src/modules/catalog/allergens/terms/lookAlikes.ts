import { defineFoods } from '../termGroup';

export const LOOK_ALIKE_TERMS = [
  // Names that contain a dairy term.
  defineFoods(
    [],
    `creamy, butternut, buttercup, butterhead, butter lettuce, butter leaf, butter bean, butterbur,
    butterfly, butterflied, butterball, cream of tartar, cream of coconut, cream of rice,
    creamed coconut, cream sherry, cream soda, cream style corn, creamed honey, creme de cassis,
    creme de menthe, creme de cacao, balsamic cream, leche de coco, lait de coco, nata de coco,
    milk thistle, custard apple, swiss chard, swiss brown, jackfruit, jack daniels, romano bean,
    romano pepper, cheesecloth, caramel color, caramel colour, caramel coloring, risotto rice,
    pudding rice, burro banana, chocolate mint leaves, unsweetened chocolate,
    unsweetened baking chocolate`,
  ),
  // Names that contain an egg or seafood term.
  defineFoods(
    [],
    `eggplant, eggfruit, egg replacer, flax egg, chia egg, vegan egg, coleslaw mix, oyster mushroom,
    king oyster, oyster plant, oyster leaf, oyster blade, chicken oyster, lobster mushroom,
    abalone mushroom, clamshell mushroom, crab apple, crab boil, seafood seasoning, scallop squash,
    salmonberry, fish mint, sushi rice, sushi nori, sushi vinegar, sushi ginger, sushi grade,
    paella rice, drumstick, char grilled, char broiled, roe deer, lime caviar, veal scallop`,
  ),
  // Seeds and nuts outside the FDA list of tree nuts.
  defineFoods(
    [],
    `coconut, nutmeg, chestnut, tiger nut, ginkgo nut, gingko nut, cola nut, kola nut, shea nut,
    beech nut, hickory nut, pili nut, lychee nut, betel nut, areca nut, fox nut, lotus nut,
    corn nut, palm nut, sunflower lecithin, canola lecithin, rapeseed lecithin, chickpea miso,
    chickpea tofu, burmese tofu`,
  ),
  // Names that contain a wheat term.
  defineFoods(
    [],
    `buckwheat, ble noir, grano saraceno, trigo sarraceno, breadfruit, sweetbread, spaghetti squash,
    spaghetti sauce, pasta sauce, pizza sauce, pizza seasoning, masa harina, harina de maiz,
    masa dough, tortilla chip, rice cake, rice paper roll, rice paper wrap, lettuce wrap,
    collard wrap, pie spice, pie pumpkin, tart cherry, tart apple, tart green apple,
    bread and butter pickle, noodle bean, bacon crumb, cornflake crumb, cornflake cereal,
    bread machine yeast, bread yeast, nugget potato, marron glace, cake yeast`,
  ),
  // Words that are one edit away from a term.
  defineFoods(
    [],
    `cracked, crackle, pastis, granita, grenadine, pimiento, marinara, chorizo, spelled, chicory,
    galangal, boiling, butcher, bitters, marrow, sparkling, whitening, stripes, striped, stripped,
    stuffed, spinach, parsley, pastured, calamata, cannellini, canellini, canella, mandarin,
    granular, granule, manchega, shallot, scallion, pickled, picante, picanha, poblano, habanero,
    tamarind, tapioca, caraway, ground, blanched, chopped, chunked, chinese, mineral, crushed,
    crumble, sherry, portion, pectin, shaoxing, crumbled, roasting, valencia, marzano, braising,
    sambuca, chaurice`,
  ),
];
