import { defineFoods } from '../termGroup';

export const SHELLFISH_TERMS = [
  // Crustaceans.
  defineFoods(
    ['shellfish'],
    `shellfish, crustacean, shrimp, prawn, crab, lobster, crawfish, crayfish, crawdad, mudbug,
    langoustine, langostino, scampi, krill, yabby, moreton bay bug, balmain bug, dungeness,
    peekytoe, barnacle, tomalley, jonah claw, gulf white, shimp, shrmp`,
  ),
  // Mollusks, and echinoderms, which are sold as shellfish.
  defineFoods(
    ['shellfish'],
    `mollusk, mollusc, oyster, kumamoto, belon, mussel, clam, quahog, littleneck, cherrystone,
    geoduck, cockle, pipi, scallop, abalone, paua, ormer, conch, whelk, winkle, periwinkle, limpet,
    snail, escargot, squid, calamari, cuttlefish, octopus, octopi, urchin, sea cucumber, trepang,
    beche de mer, wellfleet, blue point, malpeque, kusshi, beausoleil, fine de claire, gillardeau,
    topneck, coquina, marron, tuatua, toheroa, lambi, cuttle, scalop`,
  ),
  // Asian names.
  defineFoods(
    ['shellfish'],
    `ebi, amaebi, kani, ika, surume, tako, takoyaki, hotate, asari, hamaguri, shijimi, akagai,
    hokkigai, mirugai, awabi, sazae, uni, shiokara, saeu, saeujeot, saewoo, ojingeo, nakji,
    jjukkumi, jeonbok, honghap, gejang, goong, kung haeng, hoi, pla muk, conpoy, xiami, hae bee,
    har gow, udang, sotong, hipon, pusit, tahong, jhinga, chingri, chemmeen, kolambi, kekda, shako,
    tairagai, torigai, aoyagi, tsubugai, kaibashira, tarabagani, zuwaigani, kegani, kkotge, daege,
    bajirak, kkomak, golbaengi, garibi, muneo, kerang, ketam, kepiting, cumi, tiram, alimango,
    alimasag, talaba, sugpo, alamang, tom kho, cua, muc, xiaren, haimi, baoyu, youyu, nandu,
    koonthal, kallumakkaya, tisrya, hoy lai`,
  ),
  // European and Latin names.
  defineFoods(
    ['shellfish'],
    `camaron, camarao, gamba, carabinero, cigala, langosta, bogavante, cangrejo, jaiba, centolla,
    percebes, almeja, berberecho, navaja, mejillon, ostra, ostion, vieira, pulpo, polvo, calamar,
    chipiron, sepia, crevette, homard, langouste, ecrevisse, crabe, huitre, moule, palourde,
    coquille, bulot, bigorneau, poulpe, encornet, seiche, gamberi, gamberetti, gamberoni, aragosta,
    astice, granchio, vongole, cozze, ostriche, capesante, polpo, moscardini, seppia, scungilli,
    penaeus, litopenaeus, vannamei, pandalus, crangon, homarus, nephrops, panulirus, callinectes,
    portunus, chionoecetes, procambarus, mytilus, crassostrea, ostrea, pecten, mercenaria, loligo,
    haliotis, zamburina, necora, telline, tourteau, petoncle, canocchie, totani, mazzancolle,
    arselle, cannolicchi, fasolari, granseola, moeche, ricci di mare, oursin, erizo, praire,
    etrille, quisquilla, chirla, choco frito, ameijoa, lula, mexilhao, sapateira, caracol, abulon,
    callo de hacha, garnele, krabben, muschel, cancer pagurus, ruditapes, venerupis, cerastoderma,
    spisula, arctica, ensis, perna, placopecten, argopecten, dosidicus, illex, todarodes,
    macrobrachium, metapenaeus, pleoticus, paralithodes, scylla, euphausia, buccinum, txipiron,
    lapa, picoroco, mya arenaria, chlamys`,
  ),
  // Derivatives and sauces.
  defineFoods(
    ['shellfish'],
    `chitosan, chitin, glucosamine, belacan, belachan, blachan, terasi, trassi, kapi, ngapi, mam tom,
    mam ruoc, petis, hae ko, cincalok, balachaung, nantua, sauce americaine, clamato,
    red curry paste, green curry paste, thai curry paste, etouffee`,
  ),
];
