import { defineFoods, defineSources } from '../termGroup';

export const SOY_TERMS = [
  // Soybeans and their products.
  defineSources(
    ['soy'],
    `soy, soya, soja, soia, soybean, glycine max, edamame, mukimame, daizu, kuromame, tofu, doufu,
    dubu, sundubu, tahu, tokwa, taho, douhua, bean curd, tempeh, tempe, natto, okara, yuba, kinako,
    aburaage, abura age, atsuage, agedashi, inari, koyadofu, ganmodoki, furu, sufu, kongnamul,
    tau pok, hiryuzu, fuzhu, meju, nutrela, dougan, tofurky, soyrizo, zunda, biji, kongguksu,
    tau kwa, kedelai, yudofu, glycine soja, sojabohne, soyabean, glycinin, conglycinin, soymeal,
    kinugoshi, yakidofu, oborodofu, kouridofu, usuage, inariage, inarizushi, unohana, tonyu,
    doujiang, doufuru, doufupi, doupi, fu pei, tau foo, tau hu, dau hu, dau nanh, tao hu, taufu,
    tahure, tofuyo, chao tofu, qianzhang, baiye, maodou, huangdou, yubu, kongbiji, kongjang,
    kongjaban, konggaru, seoritae, hikiwari, kinema, hawaijar, akhuni, axone, tungrymbai, thua nao,
    bhatmas, meal maker, supro, soyatoo, tofutti, wowbutter`,
  ),
  // Ferments and additives.
  defineFoods(
    ['soy'],
    `miso, tamari, liquid aminos, doenjang, cheonggukjang, douchi, fermented black bean,
    salted black bean, tauco, taucheo, tao jiew, lecithin, tvp, textured vegetable protein,
    vegetable protein, vegetable shortening, crisco, impossible burger, impossible beef,
    hot bean paste, chinese black bean, preserved black bean, douban, tuong ban,
    burger style crumbles, veggie crumbles, taosi, tausi, dousi, hamanatto, daitokuji natto,
    shiromiso, akamiso, hatcho, saikyo, mugimiso, sumiso, dengaku, misoyaki, dajiang, huangjiang,
    taucu, taotjo, tuong hot, pon ye gyi, e322, e426, e479b, braggs aminos, gardein, boca burger,
    morningstar, impossible meat, impossible sausage, impossible pork, lightlife, hiyayakko,
    shiraae`,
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
    kicap, see ew, black vinegar, chinkiang, kikkoman, yamasa, saishikomi, kaeshi, warishita,
    nikiri, nitsume, tosazu, sanbaizu, wafu dressing, jiangyou, sheng chou, lao chou, si yau,
    see ew dam, si io, xi dau, nuoc tuong, sillao, guk ganjang, yangnyeom, chogochujang, chojang,
    chu hou, zhajiang, pixian, toyomansi, soyaki, bachans, yoshidas, sojasauce, sojasosse,
    black bean garlic sauce, black bean chili sauce, black bean garlic paste`,
  ),
];
