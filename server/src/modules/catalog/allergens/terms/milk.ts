import { defineFoods, defineSources } from '../termGroup';

export const MILK_TERMS = [
  // Derivatives and names that state the animal source.
  defineSources(
    ['milk'],
    `whey, casein, caseinate, caseine, lactose, lactalbumin, lactoglobulin, lactoferrin,
    lactoperoxidase, lactulose, lactoserum, glycomacropeptide, recaldent, galactooligosaccharide,
    milkfat, butterfat, butter oil, milk solids, milk protein, skim milk, skimmed milk, whole milk,
    nonfat milk, cow milk, cows milk, goat milk, goats milk, sheep milk, sheeps milk, buffalo milk,
    non dairy creamer, coffee whitener`,
  ),
  // Milk, cream, butter and cultured products.
  defineFoods(
    ['milk'],
    `milk, dairy, butter, buttered, buttery, buttermilk, cream, creamed, creamer, creme, crema,
    half and half, half n half, ghee, yogurt, yoghurt, yogourt, yaourt, yogur, froyo, kefir, skyr,
    quark, curd, labneh, labne, labna, lebneh, laban, leben, ayran, doogh, lassi, chaas, dahi,
    doodh, malai, makhan, khoa, khoya, mawa, chhena, chenna, kumis, koumiss, amasi, filmjolk, viili,
    matsoni, ryazhenka, smetana, smen, samneh, niter kibbeh, kaymak, kajmak, ashta, kashk, jameed,
    qurut, clabber, jocoque, natilla, nata, panna, schlag, schmand, sahne, milch, lait, leche,
    leite, latte, beurre, burro, mantequilla, manteiga, gyunyu, yakult, calpis, chantilly,
    cool whip, whipped topping`,
  ),
  // Cheeses: general, American and British.
  defineFoods(
    ['milk'],
    `cheese, cheesy, fromage, formaggio, queso, queijo, kase, kaas, peynir, cheddar, colby, jack,
    monterey jack, swiss, muenster, velveeta, provel, cheez whiz, humboldt fog, maytag, teleme,
    liederkranz, stilton, stichelton, cheshire, wensleydale, gloucester, leicester, lancashire,
    caerphilly, shropshire blue, sage derby, yarg, dubliner, cashel blue, crowdie, cotswold,
    stinking bishop`,
  ),
  // Cheeses: Italian.
  defineFoods(
    ['milk'],
    `parmesan, parm, parmigiano, parmigiana, reggiano, reggianito, grana, padano, pecorino, romano,
    locatelli, mozzarella, mozz, bufala, burrata, stracciatella, bocconcini, ciliegine, ovoline,
    ricotta, mascarpone, provolone, provola, scamorza, caciocavallo, cacio, caciotta, asiago,
    fontina, fontal, taleggio, gorgonzola, dolcelatte, robiola, stracchino, crescenza, squacquerone,
    montasio, piave, bel paese, castelmagno, toma, tomino, ubriaco, fiore sardo, canestrato,
    caprino, ragusano, bitto, raschera, sottocenere, primo sale`,
  ),
  // Cheeses: French, Swiss and northern European.
  defineFoods(
    ['milk'],
    `brie, camembert, roquefort, bleu, chevre, comte, beaufort, cantal, reblochon, morbier, munster,
    epoisses, livarot, langres, maroilles, chaource, coulommiers, mimolette, tomme, abondance,
    ossau iraty, etorki, valencay, crottin, bucheron, chabichou, picodon, banon, brocciu,
    cancoillotte, boursin, boursault, neufchatel, port salut, pont leveque, brillat savarin,
    saint andre, st andre, saint nectaire, saint marcellin, saint agur, saint paulin,
    delice de bourgogne, explorateur, fourme, mont dor, vacherin, raclette, gruyere, emmental,
    emmentaler, emmenthaler, appenzeller, sbrinz, tete de moine, gouda, edam, maasdam, leerdammer,
    leyden, beemster, havarti, danbo, danablu, danish blue, esrom, jarlsberg, gjetost, brunost,
    vasterbotten, juustoleipa, tilsit, tilsiter, limburger, cambozola, babybel`,
  ),
  // Cheeses: Iberian, Latin American, eastern and Asian.
  defineFoods(
    ['milk'],
    `manchego, mahon, idiazabal, cabrales, valdeon, tetilla, garrotxa, roncal, zamorano, majorero,
    torta del casar, azeitao, serra da estrela, cotija, oaxaca, panela, asadero, chihuahua,
    quesillo, requeson, requeijao, catupiry, cuajada, coalho, feta, halloumi, haloumi, hellim,
    kasseri, kefalotyri, kefalograviera, graviera, mizithra, myzithra, manouri, anthotyros, anari,
    saganaki, akkawi, nabulsi, shanklish, jibneh, tulum, kasar, kashkaval, sirene, bryndza, telemea,
    oscypek, tvorog, twarog, sulguni, paneer, panir, chhurpi, rubing, kesong puti`,
  ),
  // Sauces, dishes, drinks and sweets.
  defineFoods(
    ['milk'],
    `creamy dressing, creamy sauce, creamy italian, alfredo, tzatziki, cacik, raita, kadhi, makhani,
    tikka, tandoori chicken, fondue, fonduta, gratin, dauphinoise, aligot, soubise, vodka sauce,
    buffalo sauce, risotto, caprese, mashed potato, caramel, butterscotch, toffee, fudge, cajeta,
    arequipe, manjar, brigadeiro, kulfi, kheer, rabri, rasgulla, rasmalai, sandesh, shrikhand, peda,
    burfi, barfi, sherbet, gelato, pudding, frosting, cappuccino, macchiato, mocha, cortado,
    flat white, frappe, baileys`,
  ),
];
