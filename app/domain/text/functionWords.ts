function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/));
}

const ENGLISH = `a about after all also am an and any are aren't as at be because been before being
  both but by can can't cannot could did didn't do does doesn't don't each for from had has hath have
  he he's her here him his how i i'd i'll i'm i've if in into is isn't it it's its just let's may me
  might more most must my no nor not now o of off oh on only onto or other our ours out over shall
  she she's should so some such than that that's the thee their them then there there's these they
  they're this those thou though through thy tis to too under until up upon us very was wasn't we
  we'll we're we've were what when where whether which while who whom whose why will with within
  without won't would yet you you'll you're you've your`;

const SPANISH = `a al ante aquel asi aunque como con cual cuando de del desde donde e el ella ellas
  ellos en entre era es esa ese eso esta estan estas este esto estos fue ha han hasta hay he la las
  le les lo los mas me mi mis muy ni no nos nosotros nuestra nuestro o os para pero por porque que
  quien se ser si sin sobre son su sus tambien te todo todos tu tus un una unas unos usted y ya yo`;

const FRENCH = `a ai au aussi aux avec avez avons c'est ce cela ces cet cette comme d'un d'une dans
  de des donc dont du elle elles en entre es est et etait etre il ils j'ai je la le les leur leurs
  lui ma mais me mes moi mon n'est ne ni nos notre nous on ont ou par pas plus pour qu'il quand que
  qui sa sans se ses si son sont sous suis sur ta te tes toi ton tous tout tres tu un une vers vos
  votre vous y`;

const GERMAN = `aber als am an auch auf aus bei bin bis bist da dann das dass dein deine dem den
  denn der des dich die diese dieser dieses dir doch du durch ein eine einem einen einer eines er es
  euch fur habe haben hat hatte ich ihm ihn ihnen ihr ihre im in ist kann man mein meine mich mir
  mit nach nicht noch nur ob oder sehr sein seine seinem sich sie sind so uber um und uns unser
  unsere vom von vor war waren was weil wenn wer werden wie wir wird wo zu zum zur`;

const ITALIAN = `a abbiamo ad agli ai al alla alle anche c'e che chi ci come con cui da dal dalla
  degli dei del della delle di dove e ed era essere fra gli ha hanno ho i il in io la le lei li lo
  loro lui ma me mi mia mio molto ne nei nel nella noi non nostra nostro o per perche piu quando
  quella quello questa questo se si siamo sono su sua sul sulla suo te ti tra tu un una uno vi voi`;

const PORTUGUESE = `a ao aos as ate com como da das de do dos e ela elas ele eles em entre era essa
  esse esta estao este eu foi ha isso isto ja lhe mais mas me meu minha muito na nao nas nem no nos
  nossa nosso num numa o onde os ou para pela pelo por porque quando que quem sao se sem ser seu
  seus sobre sua suas tambem te tem tu um uma voce voces`;

/** Articles, pronouns, prepositions, conjunctions and auxiliaries, folded, by language code. */
export const FUNCTION_WORDS: ReadonlyMap<string, ReadonlySet<string>> = new Map([
  ['en', createWordSet(ENGLISH)],
  ['es', createWordSet(SPANISH)],
  ['fr', createWordSet(FRENCH)],
  ['de', createWordSet(GERMAN)],
  ['it', createWordSet(ITALIAN)],
  ['pt', createWordSet(PORTUGUESE)],
]);
