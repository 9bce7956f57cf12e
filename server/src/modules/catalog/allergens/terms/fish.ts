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
    wahoo, walleye, walu, whitebait, whiting, wrasse, yellowfin, yellowtail, zander, jack mackerel,
    blackback, buckling, smokie, lumpsucker, shutome, kahawai, tarakihi, warehou, moki, morwong,
    luderick, nannygai, blue eye, oreo dory, hapuu, monchong, hebi, nairagi, uku, ulua, papio,
    akule, opelu, aku, tombo, cero, crevalle, margate, grunt, hind, tunny, pouting, torsk, tusk,
    sprattus, silverside, sandeel, halfbeak, sweetlips, emperor, fusilier, leatherjacket, stargazer,
    thornyhead, greenling, tomcod, menominee, inconnu, splake, taimen, huchen, rudd, roach, barbel,
    sterlet, arapaima, pirarucu, tambaqui, surubi, piranha, gourami, bowfin, muskie, porbeagle,
    thresher, tope, moray, kapenta, omena, dagaa, petrale, seer, bocachico, cachama`,
  ),
  // Japanese, Korean, Chinese and Southeast Asian names.
  defineFoods(
    ['fish'],
    `maguro, toro, otoro, chutoro, akami, hamachi, buri, kanpachi, kampachi, hiramasa, shima aji,
    saba, sawara, sanma, iwashi, kohada, tai, madai, kinmedai, hirame, engawa, karei, suzuki, unagi,
    anago, hamo, ayu, fugu, gindara, hokke, nodoguro, sayori, shishamo, shirasu, jako, niboshi,
    iriko, katsuo, katsuobushi, ankimo, shiozake, myeolchi, godeungeo, galchi, gulbi, myeongtae,
    hwangtae, bugeo, chamchi, hongeo, bangus, galunggong, tinapa, dilis, daing, tuyo, lapu lapu,
    tenggiri, ca loc, houbou, akamutsu, kajiki, mekajiki, isaki, ishidai, amadai, kurodai, kasugo,
    kamasu, kawahagi, kinki, mebaru, kasago, ainame, kisu, nishin, masu, sakuramasu, iwana, yamame,
    wakasagi, shirauo, dojo, inada, bincho, negitoro, tekka, samchi, kkongchi, jogi, gwangeo, domi,
    daegu, agwi, jangeo, yeoneo, dongtae, tulingan, tanigue, tamban, maya maya, dalag, hito,
    kembung, selar, kakap, tongkol, bandeng, lele, ca thu, ca hoi, ca ngu, ca com, luyu, daiyu,
    huangyu, tachiuo, managatsuo`,
  ),
  // Spanish, Portuguese, French and Italian names.
  defineFoods(
    ['fish'],
    `anchoa, boquerones, atun, bacalao, bacalhau, merluza, lubina, dorado, dorada, huachinango,
    pargo, mero, mojarra, robalo, rodaballo, lenguado, trucha, caballa, sardina, ventresca, mojama,
    anchois, thon, saumon, cabillaud, morue, lotte, loup de mer, daurade, dorade, rouget, rascasse,
    truite, maquereau, hareng, merlu, merlan, fletan, eglefin, brochet, anguille, acciughe, alici,
    tonno, baccala, stoccafisso, merluzzo, branzino, branzini, spigola, orata, sgombro, sarde,
    triglia, sogliola, trota, besugo, cola de rape, salmonete, saint pierre, san pietro, cernia,
    nasello, dentice, ricciola, rombo, scorfano, cefalo, sarago, palombo, coda di rospo, aringa,
    anguilla, angula, bianchetti, jurel, congrio, rodovalho, cazon, cabracho, chicharro, pez espada,
    pescadilla, kokotxas, sardinha, atum, garoupa, tamboril, carapau, espadon, lieu noir,
    lieu jaune, colin, raie, barbue, grondin, omble, sandre, eperlan, lachs, forelle, kabeljau,
    hering, lavraki, tsipoura, barbouni, gavros, hamsi, levrek, palamut, sardelle, lakerda,
    espadarte, bar de ligne`,
  ),
  // South Asian and Latin names.
  defineFoods(
    ['fish'],
    `hilsa, ilish, rohu, catla, katla, bhetki, surmai, rawas, bangda, bombil, karimeen, pabda,
    nethili, vanjaram, hamour, salmo, oncorhynchus, thunnus, katsuwonus, gadus, theragra,
    pollachius, merluccius, melanogrammus, engraulis, clupea, scomber, oreochromis, dicentrarchus,
    sparus, hippoglossus, acipenser, lutjanus, ictalurus, mathi, ayala, neymeen, sankara, koduva,
    tarli, paplet, singhi, magur, tengra, chital, mrigal, murrel, xiphias, sebastes, seriola,
    coryphaena, epinephelus, lates, lophius, solea, pleuronectes, limanda, salvelinus, cyprinus,
    mugil, trachurus, mallotus, macruronus, dissostichus, anoplopoma, chanos, esox, perca,
    micromesistius, vaaval, lucioperca`,
  ),
  // Roes, cures, sauces and dishes.
  defineFoods(
    ['fish'],
    `roe, caviar, osetra, sevruga, ikura, sujiko, tobiko, masago, mentaiko, tarako, kazunoko,
    karasumi, myeongnan, shirako, milt, bottarga, poutargue, tarama, taramasalata, lox, nova,
    gravlax, gravadlax, rollmop, matjes, surstromming, lutefisk, gefilte, sashimi, sushi, nigiri,
    poke, ceviche, brandade, fumet, dashi, hondashi, worcestershire, worcester sauce, garum,
    colatura, nuoc mam, nuoc cham, mam nem, nam pla, patis, budu, prahok, padaek, shottsuru,
    aekjeot, anchoiade, bagna cauda, puttanesca, tapenade, nicoise, gentlemans relish, ishiru,
    ishiri, liquamen, pissalat, mahyawa, shutou, kusaya, hakarl, rakfisk, feseekh, avgotaraho,
    lojrom, otak otak, ebiko`,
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
