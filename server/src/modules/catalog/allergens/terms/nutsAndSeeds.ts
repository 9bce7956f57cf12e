import { defineFoods, defineSources } from '../termGroup';

export const NUT_AND_SEED_TERMS = [
  // Tree nuts.
  defineSources(
    ['tree_nuts'],
    `nut, almond, marcona, cashew, walnut, pecan, pistachio, hazelnut, filbert, cobnut, macadamia,
    brazil nut, pine nut, pine kernel, pignoli, pignolia, pinon, pinyon, heartnut, nutmeat,
    queensland nut, bush nut, bauple nut, para nut, cedar nut, indian nut, mamra`,
  ),
  // Tree nuts in other languages and in Latin.
  defineSources(
    ['tree_nuts'],
    `amande, damande, almendra, mandorla, mandorle, mandel, amendoa, badam, kaju, caju, cajou,
    anacardo, anacardi, maranon, noix, nuez, nueces, noci, walnuss, akhrot, kurumi, pacana, pista,
    pistache, pistacchio, noisette, avellana, nocciola, nocciole, haselnuss, findik, pinoli,
    pignon, prunus dulcis, amygdalus, anacardium, juglans, carya, pistacia, corylus, bertholletia,
    pinus pinea, chilgoza, pesteh, ceviz, badem, fistik, gerdu, loz, snobar, hodu, hetao, xingren,
    mandeln, nuss, nusse, noce, nozes, avela, castanha do para, pinus koraiensis, pinus edulis,
    pinus sibirica, pinus gerardiana, pistacho, pistazie, pistacchi, pinhao, pinhoes, pinienkerne,
    pinolo, pekannuss, paranuss, cerneaux, merey, cajuil, kasuy, kasoy, hat dieu, mundiri,
    jeedipappu, andiparippu, neoza, fistuk, fustuq, bunduq, fundouki, amygdalo, karydia, hazelnoot,
    walnoot, amandel, migdaly, mindal, funduk, yaoguo, songzi, kaixinguo, ametlla`,
  ),
  // Tree nut products.
  defineFoods(
    ['tree_nuts'],
    `marzipan, praline, pralin, orgeat, amaretto, frangelico, nocino, amandine, almondine, picada,
    tarator, fesenjan, satsivi, churchkhela, charoset, haroset, amlou, waldorf, nougatine,
    nucatoli, croccante, krokant, massepain, marzapane, frutta martorana, mazapan de almendra,
    panellets, amygdalota, mlabbas, garrapinada, guirlache, pralinoise, praslin, mendiant,
    gozinaki, pkhali, bazhe, cevizli sucuk, lowzina, sohan asali, annin, orzata, disaronno,
    nocello, creme de noyaux, noyaux, salsa di noci, aillade, salvitxada, nutpods, kite hill,
    miyokos`,
  ),
  // With milk.
  defineFoods(
    ['tree_nuts', 'milk'],
    `pesto, korma, pasanda, nogada, thandai, gianduja, gianduia, spumoni, rocky road, gianduiotto,
    trapanese, nocciolata, baci, mozartkugel, kaju katli, bacio`,
  ),
  // With egg.
  defineFoods(
    ['tree_nuts', 'eggs'],
    `macaron, macaroon, amaretti, dacquoise, nougat, torrone, turron, ricciarelli, calisson,
    mandorlato, montelimar, jijona, brutti ma buoni, kransekake, kransekage, zimtsterne,
    sans rival, silvanas, tarta de santiago, acibadem`,
  ),
  // Peanuts.
  defineSources(
    ['peanuts'],
    `peanut, groundnut oil, monkey nut, earthnut, beer nut, goober, arachis, arachide, darachide,
    arachidi, cacahuate, cacahuete, mani, amendoim, erdnuss, pinda, moongphali, mungfali,
    shengdana, kacang, ttangkong, huasheng, mandelona, singdana, nkatenkwan, nkate, verkadalai,
    palli, rakkasei, dau phong, karanga, nutter butter, erdnussol, pindakaas, hypogaea, pindar nut,
    manila nut, cacauet, aardnoot, jordnot, arakhis, orzeszki ziemne, yer fistigi, ful sudani,
    badam zamini, mungphali, moongfali, shenga, kadalekai, nilakadala, verusenaga, chinabadam,
    jimami, nankinmame, lac rang, thua lisong, njugu, nguba, gyada, noccioline`,
  ),
  // Peanut products.
  defineFoods(
    ['peanuts'],
    `satay, sate, gado gado, pecel, kare kare, mafe, maafe, suya, yaji, kuli kuli, bamba, chikki,
    pacoca, mazapan, pb, pbj, cracker jack, pbfit, jif, skippy, fluffernutter, nutty buddy, payday,
    baby ruth, mr goodbar, abba zaba, mantecol, pe de moleque, pacoquinha, palanqueta, garapinados,
    encacahuatado, domoda, tigadegena, dankwa, kashata, karedok, ketoprak, lotek, rempeyek, ocopa,
    inchicapi, mamba spread`,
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
    sezam, tehineh, tahineh, sesamolin, sesaminol, sesamolie, sesamsaat, beniseed, bene seed,
    jinjili, teel, tilli oil, nuvvula, ellu podi, ellenna, konjed, kunzhut, sumsum, shumshum,
    semsem, sousami, ufuta, ridi seed, bijan, dau me, surigoma, atarigoma, kingoma, goma abura,
    chamkkae, kkaesogeum, heugimja, heukimja, zhimajiang, majiang, heizhima, giuggiulena, jiljilan,
    ardeh, tchina, techina`,
  ),
  // Sesame products.
  defineFoods(
    ['sesame'],
    `hummus, houmous, hommus, humus, baba ganoush, baba ghanoush, baba ghanouj, mutabal, moutabal,
    halva, halvah, halawa, zaatar, zatar, zahtar, gomasio, gomashio, shichimi, nanami, togarashi,
    rayu, la yu, pasteli, gajak, tilgul, everything seasoning, everything spice,
    everything bagel seasoning, bagel seasoning, rewri, rewari, goma dare, jian dui, mutabbal,
    moutabbal, msabbaha, musabaha, baba ganouj, baba gannouj, halawa tahiniya, chalva, gomadofu,
    tilkut, til ladoo, ellunda, ellurundai, cubbaita, tantanmen`,
  ),
];
