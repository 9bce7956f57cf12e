import { defineFoods } from '../termGroup';

export const FISH_TERMS = [
  // General names and derivatives.
  defineFoods(
    ['fish'],
    `fish, isinglass, marine collagen, parvalbumin, poisson, pescado, pesce, peixe, fisch, sakana,
    ikan, isda, samak, pla, machli, macher, machh, meen, saengseon`,
  ),
  // Market names.
  defineFoods(
    ['fish'],
    `ahi, albacore, alewife, alfonsino, amberjack, anchovy, barracuda, barramundi, basa, bass,
    bigeye, blenny, bloater, bluefin, bluegill, bocaccio, bombay duck, bonito, bream, brill,
    brisling, bullhead, burbot, cabezon, capelin, carp, char, chinook, chub, cisco, cobia, cod,
    codling, coho, coley, conger, corvina, crappie, croaker, cusk, dace, dory, drum, eel, elver,
    escolar, eulachon, finnan haddie, flathead, flounder, fluke, gar, goby, grayling, grenadier,
    grouper, grunion, gudgeon, gurnard, haddock, hake, halibut, hapuku, herring, hoki, huss, keta,
    kingklip, kipper, kokanee, lamprey, ling, lingcod, loach, mackerel, mahi, mahi mahi, mako,
    marlin, meagre, megrim, menhaden, minnow, moi, mullet, mulloway, muskellunge, onaga, ono, opah,
    opakapaka, pacu, paiche, pangasius, perch, pickerel, pike, pilchard, plaice, pollack, pollock,
    pomfret, pompano, porgy, pout, ray, roughy, sable, saithe, salmon, sand dab, sand lance,
    sardine, sardinella, sauger, saury, scad, scrod, sculpin, scup, sea bass, sea bream, sea robin,
    sea trout, shad, shark, sheepshead, sild, skate, skipjack, skrei, smelt, snakehead, snapper,
    snoek, snook, sockeye, sole, sprat, steelhead, stingray, striper, sturgeon, swai, tarpon,
    tautog, tench, threadfin, tilapia, tongol, trevally, tripletail, trout, tuna, turbot, vendace,
    wahoo, walleye, walu, whitebait, whiting, wrasse, yellowfin, yellowtail, zander, jack mackerel`,
  ),
  // Japanese, Korean, Chinese and Southeast Asian names.
  defineFoods(
    ['fish'],
    `maguro, toro, otoro, chutoro, akami, hamachi, buri, kanpachi, kampachi, hiramasa, shima aji,
    saba, sawara, sanma, iwashi, kohada, tai, madai, kinmedai, hirame, engawa, karei, suzuki, unagi,
    anago, hamo, ayu, fugu, gindara, hokke, nodoguro, sayori, shishamo, shirasu, jako, niboshi,
    iriko, katsuo, katsuobushi, ankimo, shiozake, myeolchi, godeungeo, galchi, gulbi, myeongtae,
    hwangtae, bugeo, chamchi, hongeo, bangus, galunggong, tinapa, dilis, daing, tuyo, lapu lapu,
    tenggiri, ca loc`,
  ),
  // Spanish, Portuguese, French and Italian names.
  defineFoods(
    ['fish'],
    `anchoa, boquerones, atun, bacalao, bacalhau, merluza, lubina, dorado, dorada, huachinango,
    pargo, mero, mojarra, robalo, rodaballo, lenguado, trucha, caballa, sardina, ventresca, mojama,
    anchois, thon, saumon, cabillaud, morue, lotte, loup de mer, daurade, dorade, rouget, rascasse,
    truite, maquereau, hareng, merlu, merlan, fletan, eglefin, brochet, anguille, acciughe, alici,
    tonno, baccala, stoccafisso, merluzzo, branzino, branzini, spigola, orata, sgombro, sarde,
    triglia, sogliola, trota`,
  ),
  // South Asian and Latin names.
  defineFoods(
    ['fish'],
    `hilsa, ilish, rohu, catla, katla, bhetki, surmai, rawas, bangda, bombil, karimeen, pabda,
    nethili, vanjaram, hamour, salmo, oncorhynchus, thunnus, katsuwonus, gadus, theragra,
    pollachius, merluccius, melanogrammus, engraulis, clupea, scomber, oreochromis, dicentrarchus,
    sparus, hippoglossus, acipenser, lutjanus, ictalurus`,
  ),
  // Roes, cures, sauces and dishes.
  defineFoods(
    ['fish'],
    `roe, caviar, osetra, sevruga, ikura, sujiko, tobiko, masago, mentaiko, tarako, kazunoko,
    karasumi, myeongnan, shirako, milt, bottarga, poutargue, tarama, taramasalata, lox, nova,
    gravlax, gravadlax, rollmop, matjes, surstromming, lutefisk, gefilte, sashimi, sushi, nigiri,
    poke, ceviche, brandade, fumet, dashi, hondashi, worcestershire, worcester sauce, garum,
    colatura, nuoc mam, nuoc cham, mam nem, nam pla, patis, budu, prahok, padaek, shottsuru,
    aekjeot, anchoiade, bagna cauda, puttanesca, tapenade, nicoise, gentlemans relish`,
  ),
  // With egg.
  defineFoods(
    ['fish', 'eggs'],
    `tonnato, tuna salad, kedgeree, chawanmushi, gefilte fish`,
  ),
  // Fish pastes.
  defineFoods(
    ['fish', 'eggs', 'wheat'],
    `kamaboko, narutomaki, chikuwa, hanpen, satsuma age, eomuk, odeng, fish cake`,
  ),
  // Surimi is usually flavored with crab extract.
  defineFoods(
    ['fish', 'shellfish', 'eggs', 'wheat'],
    `surimi, kanikama, krab, crab stick, seafood stick, imitation crab, imitation crabmeat,
    imitation lobster, imitation shrimp, imitation scallop`,
  ),
  // Mixed seafood.
  defineFoods(
    ['fish', 'shellfish'],
    `seafood, frutti di mare, fruits de mer, mariscos, bouillabaisse, cioppino, paella, kimchi,
    kimchee, jeotgal, bagoong, tom yum, laksa, nam prik`,
  ),
];
