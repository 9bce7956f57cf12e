import { defineFoods, defineSources } from '../termGroup';

export const NUT_AND_SEED_TERMS = [
  // Tree nuts.
  defineSources(
    ['tree_nuts'],
    `nut, almond, marcona, cashew, walnut, pecan, pistachio, hazelnut, filbert, cobnut, macadamia,
    brazil nut, pine nut, pine kernel, pignoli, pignolia, pinon, pinyon, heartnut, nutmeat`,
  ),
  // Tree nuts in other languages and in Latin.
  defineSources(
    ['tree_nuts'],
    `amande, damande, almendra, mandorla, mandorle, mandel, amendoa, badam, kaju, caju, cajou,
    anacardo, anacardi, maranon, noix, nuez, nueces, noci, walnuss, akhrot, kurumi, pacana, pista,
    pistache, pistacchio, noisette, avellana, nocciola, nocciole, haselnuss, findik, pinoli, pignon,
    prunus dulcis, amygdalus, anacardium, juglans, carya, pistacia, corylus, bertholletia,
    pinus pinea, chilgoza, pesteh, ceviz, badem, fistik, gerdu, loz, snobar, hodu, hetao, xingren,
    mandeln, nuss, nusse, noce, nozes, avela, castanha do para`,
  ),
  // Tree nut products.
  defineFoods(
    ['tree_nuts'],
    `marzipan, praline, pralin, orgeat, amaretto, frangelico, nocino, amandine, almondine, picada,
    tarator, fesenjan, satsivi, churchkhela, charoset, haroset, amlou, waldorf, nougatine, nucatoli,
    croccante, krokant, massepain, marzapane`,
  ),
  // With milk.
  defineFoods(
    ['tree_nuts', 'milk'],
    `pesto, korma, pasanda, nogada, thandai, gianduja, gianduia, spumoni, rocky road, gianduiotto`,
  ),
  // With egg.
  defineFoods(
    ['tree_nuts', 'eggs'],
    `macaron, macaroon, amaretti, dacquoise, nougat, torrone, turron, ricciarelli, calisson`,
  ),
  // Peanuts.
  defineSources(
    ['peanuts'],
    `peanut, groundnut oil, monkey nut, earthnut, beer nut, goober, arachis, arachide, darachide,
    arachidi, cacahuate, cacahuete, mani, amendoim, erdnuss, pinda, moongphali, mungfali, shengdana,
    kacang, ttangkong, huasheng, mandelona, singdana, nkatenkwan, nkate, verkadalai, palli,
    rakkasei, dau phong, karanga, nutter butter, erdnussol, pindakaas`,
  ),
  // Peanut products.
  defineFoods(
    ['peanuts'],
    `satay, sate, gado gado, pecel, kare kare, mafe, maafe, suya, yaji, kuli kuli, bamba, chikki,
    pacoca, mazapan, pb, pbj, cracker jack`,
  ),
  // Mixtures, and "groundnuts", which has the same key as "ground nuts".
  defineFoods(
    ['peanuts', 'tree_nuts'],
    `groundnut, mixed nuts, nut mix, trail mix`,
  ),
  // Sesame.
  defineSources(
    ['sesame'],
    `sesame, sesamum, sesamo, sesam, sesamol, sesamin, benne, benniseed, gingelly, gingili, til,
    simsim, ajonjoli, gergelim, goma, nerigoma, irigoma, kurogoma, ellu, zhima, chamgireum, kkae,
    wijen, susam, tahini, tahina, tahin, tehina, kunjad, tahinli, nallennai, nuvvulu, shirogoma,
    sezam, tehineh, tahineh`,
  ),
  // Sesame products.
  defineFoods(
    ['sesame'],
    `hummus, houmous, hommus, humus, baba ganoush, baba ghanoush, baba ghanouj, mutabal, moutabal,
    halva, halvah, halawa, zaatar, zatar, zahtar, gomasio, gomashio, shichimi, nanami, togarashi,
    rayu, la yu, pasteli, gajak, tilgul, everything seasoning, everything spice,
    everything bagel seasoning, bagel seasoning, rewri, rewari, goma dare, jian dui`,
  ),
];
