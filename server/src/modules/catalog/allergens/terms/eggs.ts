import { defineFoods, defineSources } from '../termGroup';

export const EGG_TERMS = [
  // Eggs and their derivatives.
  defineSources(
    ['eggs'],
    `egg, yolk, albumen, albumin, ovalbumin, conalbumin, ovoglobulin, ovomucin, ovomucoid,
    ovotransferrin, ovovitellin, vitellin, livetin, lysozyme, avidin, oeuf, œuf, doeuf, dœuf,
    huevo, uovo, uova, alluovo, ovo, tamago, ajitama, anda, gyeran, khai, pidan, balut, deviled,
    devilled, eier, eigelb, telur, itlog, yumurta, jajka, dalgyal, mutta, e1105, ovoalbumin,
    ovoinhibitor, ovoflavoprotein, ovomacroglobulin, ovolecithin, ovoproduct, phosvitin,
    lipovitellin, apovitellin, apovitellenin, vitellogenin, silici albuminate, muramidase,
    eggshell, albume, tuorlo, tuorli, eiweiss, vollei, huhnerei, avga, yaitso, tojas, beyd,
    tokhm morgh, jidan, xiandan, trung ga, hot vit lon, penoy, muttai, guddu, nitamago, kinshi,
    mechurial`,
  ),
  // Sauces, dishes and sweets.
  defineFoods(
    ['eggs'],
    `mayonnaise, mayo, kewpie, miracle whip, aioli, alioli, allioli, dijonnaise, remoulade, rouille,
    gribiche, tartar sauce, tartare sauce, thousand island, russian dressing, louis dressing,
    marie rose, fry sauce, burger sauce, comeback sauce, yum yum sauce, honey mustard dressing,
    salad cream, avgolemono, coleslaw, potato salad, chicken salad, omelet, omelette, tamagoyaki,
    shakshuka, menemen, tortilla espanola, meringue, pavlova, royal icing, zabaglione, zabaione,
    sabayon, advocaat, kaya, quorn, pisco sour, maltaise, andalouse, oyakodon, kuku,
    tocino de cielo, ile flottante, floating island, omurice, dashimaki, bhurji, foo young, eggah,
    ovos moles, yema, foi thong, divinity, salsa golf, salsa rosada, olivier salad, mahonesa,
    mayonesa, maionese, stracciatella soup, eierlikor, tortang, coquito, hellmanns, best foods,
    dukes, mayochup, kranch, baconnaise, tartar dressing, sauce tartare, samurai sauce,
    sauce algerienne, boom boom sauce, bang bang sauce, dynamite sauce, louie dressing,
    boiled dressing, agristada, terbiye, datemaki, atsuyaki, gyeranjjim, gyeranmari, kai jeow,
    khagina, akuri, ejjeh, kookoo, strapatsada, kagianas, revuelto, tortilla de patatas, foo yung,
    fu yung, kwek kwek, tokneneng, ensaladilla, salade russe, merengue, meringa, suspiro,
    eton mess, baked alaska, zefir, quindim, fios de ovos, kogel mogel, gogol mogol, vov,
    tom and jerry, ramos fizz`,
  ),
  // With milk.
  defineFoods(
    ['eggs', 'milk'],
    `hollandaise, bearnaise, mousseline, choron, ranch, blue cheese dressing, carbonara, custard,
    creme anglaise, creme brulee, creme caramel, crema catalana, flan, mousse, souffle, frittata,
    eggnog, rompope, ice cream, semifreddo, bavarois, bavarian cream, lemon curd, lime curd,
    orange curd, fruit curd, pao de queijo, foyot, paloise, creme patissiere, creme pat,
    diplomat cream, chiboust, cremeux, pot de creme, pots de creme, crema pasticcera,
    crema pastelera, pudim, jericalla, french buttercream, swiss buttercream, italian buttercream,
    passion fruit curd, yuzu curd, cilbir, chipa, pandebono, almojabana, bibingka, ponche crema`,
  ),
];
