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
    unsweetened baking chocolate, creamer potato, butter bolete, buttercrunch lettuce,
    ice cream bean, chocolate persimmon, creme de violette, creme de mure, creme de framboise,
    creme de peche, cream ale, milk fed, jack bean, apple jack, panela sugar, oaxaca chile,
    pasilla de oaxaca, hog head cheese, hogs head cheese, pork head cheese`,
  ),
  // Names that contain an egg or seafood term.
  defineFoods(
    [],
    `eggplant, eggfruit, egg replacer, flax egg, chia egg, vegan egg, coleslaw mix, oyster mushroom,
    king oyster, oyster plant, oyster leaf, oyster blade, chicken oyster, lobster mushroom,
    abalone mushroom, clamshell mushroom, crab apple, crab boil, seafood seasoning, scallop squash,
    salmonberry, fish mint, sushi rice, sushi nori, sushi vinegar, sushi ginger, sushi grade,
    paella rice, drumstick, char grilled, char broiled, roe deer, lime caviar, veal scallop,
    easter egg radish, fishwort, caviar lentil, caviar lime, cowboy caviar, texas caviar,
    eggplant caviar, cactus tuna, tuna fruit, hind shank, hind quarter, hind leg, mai tai,
    chub pack, beef chub, chicken drum, turkey drum, emperor grape`,
  ),
  // Seeds and nuts outside the FDA list of tree nuts.
  defineFoods(
    [],
    `coconut, nutmeg, chestnut, tiger nut, ginkgo nut, gingko nut, cola nut, kola nut, shea nut,
    beech nut, hickory nut, pili nut, lychee nut, betel nut, areca nut, fox nut, lotus nut,
    corn nut, palm nut, sunflower lecithin, canola lecithin, rapeseed lecithin, chickpea miso,
    chickpea tofu, burmese tofu, nutsedge, nut grass, chufa, pecan wood, nuez moscada,
    noce moscata, noce di cocco, nuez de coco, goma xantana, goma guar, noix de muscade,
    noix de coco`,
  ),
  // Names that contain a wheat term.
  defineFoods(
    [],
    `buckwheat, ble noir, grano saraceno, trigo sarraceno, breadfruit, sweetbread, spaghetti squash,
    spaghetti sauce, pasta sauce, pizza sauce, pizza seasoning, masa harina, harina de maiz,
    masa dough, tortilla chip, rice cake, rice paper roll, rice paper wrap, lettuce wrap,
    collard wrap, pie spice, pie pumpkin, tart cherry, tart apple, tart green apple,
    bread and butter pickle, noodle bean, bacon crumb, cornflake crumb, cornflake cereal,
    bread machine yeast, bread yeast, nugget potato, marron glace, cake yeast, breadnut, breadseed,
    rice semolina, corn semolina, corn gluten, harina de arroz, farine de riz, farina di ceci,
    farina di riso, arepa flour, donut peach, doughnut peach, donut nectarine, ladyfinger banana`,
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
    sambuca, chaurice, cassava, pasilla, limeade, curacao, colombia, colombo, mongolia, monsoon,
    kalahari, kingdom, hopping, mennonite, trappist, guyanese, placenta, chicharron, chicharo,
    cachaca, makhana, lactone, andaman, shikoku, sycamore`,
  ),
];
