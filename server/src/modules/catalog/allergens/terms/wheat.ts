import { defineFoods, defineSources } from '../termGroup';

export const WHEAT_TERMS = [
  // Species and milled forms.
  defineSources(
    ['wheat'],
    `wheat, triticum, triticale, durum, semolina, semola, semoule, spelt, emmer, einkorn, farro,
    kamut, khorasan, bulgur, bulghur, bulgar, burghul, freekeh, frikeh, farina, gluten, gliadin,
    seitan, maida, sooji, suji, rava, rawa, dalia, trigo, ble, froment, epeautre, frumento, grano,
    weizen, dinkel, cream of wheat`,
  ),
  // Flours, coatings, cereals and drinks.
  defineFoods(
    ['wheat'],
    `flour, floured, farine, harina, atta, wholemeal, bran, graham, panko, breadcrumb, crumb,
    crumbed, breaded, breading, batter, battered, pangrattato, chapelure, rusk, crouton, stuffing,
    gravy, veloute, espagnole, fu, mock duck, cereal, weetabix, bisquick, baking mix, hefeweizen,
    witbier, weissbier, grape nuts`,
  ),
  // Pasta.
  defineFoods(
    ['wheat'],
    `pasta, acini di pepe, anelli, anellini, angel hair, bigoli, bow tie, bucatini, busiate,
    calamarata, campanelle, cannelloni, capellini, casarecce, cascatelli, cavatappi, cavatelli,
    cellentani, conchiglie, conchiglioni, corzetti, creste di gallo, ditali, ditalini, elbow,
    farfalle, farfalline, fedelini, fettuccine, fideo, fideua, fregola, fregula, fusilli, gemelli,
    gigli, gnocchetti, lasagna, lasagne, linguine, lumache, macaroni, mac, maccheroni, mafalda,
    mafaldine, malloreddus, manicotti, mezze maniche, mostaccioli, orecchiette, orzo, paccheri,
    pastina, penne, pennette, perciatelli, pici, pizzoccheri, radiatori, rigate, rigatoni, risoni,
    rotelle, rotini, scialatielli, spaghetti, spaghettini, stelline, strozzapreti, tortiglioni,
    trenette, trofie, tubetti, vermicelli, ziti, jumbo shells, couscous, ptitim, maftoul,
    moghrabieh, kritharaki`,
  ),
  // Egg pasta and doughs.
  defineFoods(
    ['wheat', 'eggs'],
    `tagliatelle, tagliolini, taglierini, tajarin, pappardelle, garganelli, maltagliati, tonnarelli,
    fresh pasta, gnocchi, spaetzle, spatzle, nokedli, tarhonya, kluski, lokshen, farfel, hilopites,
    wonton, lo mein, chow mein, yi mein, egg roll, challah, tempura, katsu, tonkatsu, schnitzel,
    milanesa, matzo ball, ladyfinger, savoiardi, angel food cake, fortune cookie, meatball, meatloaf`,
  ),
  // Noodles, wrappers and dumplings.
  defineFoods(
    ['wheat'],
    `noodle, ramen, udon, soba, somen, hiyamugi, kishimen, yakisoba, lamian, mian, mee, misua,
    somyeon, kalguksu, ramyeon, ramyun, pancit canton, seviyan, semiya, reshteh, laghman, dumpling,
    momo, manti, pelmeni, khinkali, bao, baozi, mantou, youtiao, lumpia, samosa, sambusa, kachori,
    mathri, papdi, empanada, kibbeh, tabbouleh, tabouli, fattoush, panzanella`,
  ),
  // Breads.
  defineFoods(
    ['wheat'],
    `bread, loaf, loaves, toast, bun, roll, wrap, sandwich, bagel, bialy, baguette, batard, boule,
    ficelle, fougasse, pain, pane, levain, sourdough, poolish, biga, ciabatta, focaccia,
    schiacciata, piadina, pinsa, panini, crostini, bruschetta, grissini, taralli, pumpernickel,
    pretzel, bap, bannock, crumpet, hoagie, pita, pitta, pide, lavash, laffa, khubz, markook,
    barbari, sangak, taftan, bazlama, lahmacun, msemen, matzo, matzah, matzoh, matza, roti, chapati,
    chapatti, phulka, paratha, parotta, puri, poori, bhatura, bhature, thepla, tortilla, burrito,
    chimichanga, bolillo, telera, pandesal, pav, banh mi, dough, pizza dough, pizza crust,
    pizza base, pizza flour, pie crust, pie shell, phyllo, filo, fillo, yufka, brik, warka, kataifi,
    kadaif, cracker, saltine, triscuit, zwieback, wafer, oyster cracker`,
  ),
  // With milk.
  defineFoods(
    ['wheat', 'milk'],
    `naan, nan, kulcha, sheermal, shokupan, english muffin, lefse, biscuit, shortbread, shortcrust,
    pastry, pate brisee, feuilletine, vol au vent, palmier, pie, galette, turnover, strudel,
    streusel, crumble topping, cobbler, digestive, pizza, calzone, stromboli, quesadilla, borek,
    burek, bechamel, besciamella, mornay, white sauce, roux, beurre manie, chowder,
    cream of mushroom, cream of chicken, cream of celery, trahana, tarhana, kishk, gulab jamun,
    jalebi, kunafa, knafeh, basbousa, kouign amann`,
  ),
  // With milk and egg.
  defineFoods(
    ['wheat', 'milk', 'eggs'],
    `brioche, croissant, danish, pain au chocolat, babka, panettone, pandoro, kugelhopf, kolache,
    concha, pan dulce, cake, cupcake, cheesecake, shortcake, pancake, hotcake, gateau, torte, tart,
    tarte, tartlet, crostata, pate sucree, pate sablee, sponge, genoise, madeleine, canele,
    clafoutis, choux, eclair, profiterole, gougere, cream puff, mille feuille, beignet, doughnut,
    donut, cruller, churro, zeppole, bomboloni, cannoli, sfogliatelle, pizzelle, tiramisu, trifle,
    muffin, scone, cookie, snickerdoodle, gingersnap, gingerbread, tuile, alfajor, rugelach,
    brownie, blondie, waffle, stroopwafel, crepe, blini, blintz, popover, yorkshire pudding,
    bread pudding, french toast, cornbread, hush puppy, fritter, croquette, croqueta, arancini,
    quiche, kugel, knish, spanakopita, tiropita, khachapuri, pastitsio, moussaka, pierogi, vareniki,
    piroshki, ravioli, tortellini, tortelloni, agnolotti, cappelletti, mezzelune, passatelli, gnudi`,
  ),
];
