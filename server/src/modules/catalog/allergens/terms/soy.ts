import { defineFoods, defineSources } from '../termGroup';

export const SOY_TERMS = [
  // Soybeans and their products.
  defineSources(
    ['soy'],
    `soy, soya, soja, soia, soybean, glycine max, edamame, mukimame, daizu, kuromame, tofu, doufu,
    dubu, sundubu, tahu, tokwa, taho, douhua, bean curd, tempeh, tempe, natto, okara, yuba, kinako,
    aburaage, abura age, atsuage, agedashi, inari, koyadofu, ganmodoki, furu, sufu, kongnamul,
    tau pok, hiryuzu, fuzhu, meju, nutrela, dougan, tofurky, soyrizo, zunda, biji, kongguksu,
    tau kwa, kedelai, yudofu`,
  ),
  // Ferments and additives.
  defineFoods(
    ['soy'],
    `miso, tamari, liquid aminos, doenjang, cheonggukjang, douchi, fermented black bean,
    salted black bean, tauco, taucheo, tao jiew, lecithin, tvp, textured vegetable protein,
    vegetable protein, vegetable shortening, crisco, impossible burger, impossible beef,
    hot bean paste, chinese black bean, preserved black bean, douban, tuong ban,
    burger style crumbles, veggie crumbles`,
  ),
  // Sauces brewed with wheat.
  defineFoods(
    ['soy', 'wheat'],
    `soy sauce, soya sauce, dark soy, light soy, sweet soy, sauce soja, salsa de soya, shoyu,
    usukuchi, koikuchi, ganjang, toyo, kecap, ketjap, teriyaki, hoisin, gochujang, kochujang,
    ssamjang, chunjang, jjajang, doubanjiang, toban djan, tianmianjiang, bean sauce,
    chili bean paste, yellow bean paste, black bean paste, stir fry sauce, tonkatsu sauce,
    katsu sauce, yakitori, yakiniku, sukiyaki, tare, bulgogi, kalbi, galbi, char siu, general tso,
    maggi, golden mountain sauce, hydrolyzed vegetable protein, hydrolysed vegetable protein, hvp,
    nimono, tsukudani, moromi, mapo, fried rice, chinese roast pork, chashu, kakuni, shogayaki,
    gyudon, karaage, jangjorim, hong shao, lu rou, mongolian sauce, szechuan sauce, dumpling sauce,
    kicap, see ew, black vinegar, chinkiang`,
  ),
];
