import { defineFoods, defineSources } from '../termGroup';

export const EGG_TERMS = [
  // Eggs and their derivatives.
  defineSources(
    ['eggs'],
    `egg, yolk, albumen, albumin, ovalbumin, conalbumin, ovoglobulin, ovomucin, ovomucoid,
    ovotransferrin, ovovitellin, vitellin, livetin, lysozyme, avidin, oeuf, œuf, doeuf, dœuf, huevo,
    uovo, uova, alluovo, ovo, tamago, ajitama, anda, gyeran, khai, pidan, balut, deviled, devilled,
    eier, eigelb, telur, itlog, yumurta, jajka, dalgyal, mutta, e1105`,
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
    mayonesa, maionese, stracciatella soup, eierlikor, tortang, coquito`,
  ),
  // With milk.
  defineFoods(
    ['eggs', 'milk'],
    `hollandaise, bearnaise, mousseline, choron, ranch, blue cheese dressing, carbonara, custard,
    creme anglaise, creme brulee, creme caramel, crema catalana, flan, mousse, souffle, frittata,
    eggnog, rompope, ice cream, semifreddo, bavarois, bavarian cream, lemon curd, lime curd,
    orange curd, fruit curd, pao de queijo`,
  ),
];
