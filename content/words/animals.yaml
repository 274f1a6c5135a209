- id: ablabuda
  ka: აბლაბუდა
  en: cobweb
  usage: You can also say ობობას ქსელი, "spider's net".
- id: artsivi
  ka: არწივი
  en: eagle
  usage: Also the title of a short poem by Vazha-Pshavela about a wounded eagle fighting off crows.
- id: aklemi
  ka: აქლემი
  en: camel
  usage: With one hump or two. The hump is a კუზი.
- id: bati
  ka: ბატი
  en: goose
  usage: Nothing to do with the English bat. Said of a person, it means a fool.
- id: batkani
  ka: ბატკანი
  en: lamb
  usage: Loses its second ა in ბატკნის. The meat is ბატკნის ხორცი, while mutton is ცხვრის ხორცი.
  forms:
    ბატკნის: of lamb
- id: baghlinjo
  ka: ბაღლინჯო
  en: bedbug
  usage: The singular can stand for a whole infestation. A flea is რწყილი.
- id: baqaqi
  ka: ბაყაყი
  en: frog
  usage: The star of the tongue-twister ბაყაყი წყალში ყიყინებს, which Georgians use to test a foreigner's ყ.
- id: bu
  ka: ბუ
  en: owl
  usage: One of the shortest nouns in the language. It keeps its vowel in the plural, ბუები.
- id: bude
  ka: ბუდე
  en: nest
  usage: Also a fitted case, as in სათვალის ბუდე, a glasses case.
- id: buzi
  ka: ბუზი
  en: fly (insect)
  usage: Only the insect, and easy to remember by its buzz. Flying is ფრენა.
- id: bumbuli
  ka: ბუმბული
  en: feather
  usage: The singular also means feathers or down in bulk, so a feather pillow is ბუმბულის ბალიში.
- id: gedi
  ka: გედი
  en: swan
  usage: The ballet Swan Lake is გედების ტბა. Do not confuse it with გიდი, a guide.
- id: gveli
  ka: გველი
  en: snake
  usage: A venomous one is შხამიანი გველი. The verb for its bite is the same as for a dog's, მიკბინა.
  forms:
    გველმა: snake (as the one that did it)
- id: dabmuli
  ka: დაბმული
  en: tied up
  usage: Said of an animal on a chain or rope. A dog let off its chain is აშვებული.
  forms:
    დაბმულია: it's tied up
- id: datvi
  ka: დათვი
  en: bear
  usage: Brown bears live in Georgia's mountain forests. A cub has its own name, ბელი.
  forms:
    დათვები: bears
- id: delpini
  ka: დელფინი
  en: dolphin
  usage: Said with a breathy p where English has an f sound. Wild ones can be seen off the Black Sea coast.
- id: verdzi
  ka: ვერძი
  en: ram
  usage: Also the star sign Aries. Shepherds often call the animal ყოჩი.
- id: veterinari
  ka: ვეტერინარი
  en: vet
  usage: "As with any doctor, going to one takes -თან: ვეტერინართან. You will also hear ვეტექიმი."
- id: vepkhvi
  ka: ვეფხვი
  en: tiger
  usage: In older Georgian it meant a leopard or panther, as in the title of Rustaveli's ვეფხისტყაოსანი.
- id: veshapi
  ka: ვეშაპი
  en: whale
  usage: In old tales it is a monster, and a dragon is გველეშაპი, formed with გველი, snake.
- id: virtkha
  ka: ვირთხა
  en: rat
  usage: Easy to remember, as it sounds like ვირი, donkey, run into თხა, goat.
- id: viri
  ka: ვირი
  en: donkey
  usage: Said of a person, it is an insult, much like "ass" in English.
- id: zvigeni
  ka: ზვიგენი
  en: shark
  usage: The გ is hard, as in "get", and the opening ზვ has no vowel in it.
- id: zgharbi
  ka: ზღარბი
  en: hedgehog
  usage: Begins with the same two sounds as ზღვა, sea. A sea urchin is ზღვის ზღარბი.
- id: tagvi
  ka: თაგვი
  en: mouse
  usage: A mousetrap is a სათაგური. The computer kind is usually მაუსი.
- id: tutiqushi
  ka: თუთიყუში
  en: parrot
  usage: Covers budgerigars too, and a person who only repeats what others say.
- id: tkha
  ka: თხა
  en: goat
  usage: One syllable, with no vowel between თ and ხ. A kid is თიკანი.
  forms:
    თხები: goats
- id: indauri
  ka: ინდაური
  en: turkey
  usage: The bird traditionally cooked in walnut sauce for New Year საცივი. The country is თურქეთი.
  forms:
    ინდაურები: turkeys
- id: iremi
  ka: ირემი
  en: deer
  usage: The ე drops out in ირმის. The Milky Way is ირმის ნახტომი, "the deer's leap".
- id: ikhvi
  ka: იხვი
  en: duck
  usage: A wild one is გარეული იხვი. A duckling is იხვის ჭუჭული.
- id: kamechi
  ka: კამეჩი
  en: water buffalo
  usage: Kept for its rich milk. Look for კამეჩის მაწონი, buffalo yoghurt, at markets.
- id: kata
  ka: კატა
  en: cat
  usage: As with all animals, you "have" one with მყავს. A kitten is კნუტი.
  forms:
    კატამ: a cat (as past-tense subject)
    კატის: of a cat
- id: kiborchkhala
  ka: კიბორჩხალა
  en: crab
  usage: Begins with კიბო, which by itself is a crayfish, and also cancer.
- id: kogho
  ka: კოღო
  en: mosquito
  usage: Repellent is კოღოს საწინააღმდეგო, "against the mosquito". A fly is ბუზი.
  forms:
    კოღოა: there's a mosquito, there are mosquitoes
    კოღოს: of a mosquito
- id: ku
  ka: კუ
  en: turtle, tortoise
  usage: One word for both. კუს ტბა, Turtle Lake, lies on the hillside above Vake in Tbilisi.
  forms:
    კუს: of the turtle
- id: kurdgheli
  ka: კურდღელი
  en: rabbit, hare
  usage: Strictly the hare, but used for both. The exact word for a rabbit is ბოცვერი.
- id: lekvi
  ka: ლეკვი
  en: puppy
  usage: Unrelated in form to ძაღლი, dog. It is also used for a wolf cub.
- id: lokokina
  ka: ლოკოკინა
  en: snail
  usage: Its shell is a ნიჟარა, the same word as for a sink.
- id: lomi
  ka: ლომი
  en: lion
  usage: Also the star sign Leo. One letter away is ღომი, maize porridge.
- id: maimuni
  ka: მაიმუნი
  en: monkey
  usage: Covers apes too. Fooling about is მაიმუნობა.
- id: mamali
  ka: მამალი
  en: cockerel, rooster
  usage: Before another animal's name it means "male". Its opposite is დედალი, hen or female.
- id: machvi
  ka: მაჩვი
  en: badger
  usage: Joined to ზღარბი, hedgehog, it gives მაჩვზღარბა, porcupine.
- id: mgeli
  ka: მგელი
  en: wolf
  usage: Loses its ე in მგლის and the plural მგლები.
  forms:
    მგლები: wolves
- id: meduza
  ka: მედუზა
  en: jellyfish
  usage: The same word as the Medusa of Greek myth. The final ა drops in the plural.
  forms:
    მედუზები: jellyfish (several)
- id: mela
  ka: მელა
  en: fox
  usage: Also said as მელია. As in English tales, it stands for cunning.
- id: mikbina
  ka: მიკბინა
  en: it bit, stung me
  usage: Used of insects as well as dogs and snakes. The biter takes -მა or -მ in the simple past (ძაღლმა მიკბინა), but not in the present (ძაღლი იკბინება).
  forms:
    იკბინება: it bites
- id: movepero
  ka: მოვეფერო
  en: (may I) stroke
  usage: Covers petting an animal and showing affection to a person, by touch or with kind words. The one petted takes -ს.
- id: morieli
  ka: მორიელი
  en: scorpion
  usage: Also the star sign Scorpio.
- id: motsvela
  ka: მოწველა
  en: milking
  usage: The animal goes first in its "of" form, as in ძროხის მოწველა. It looks much like მოწევა (smoking).
- id: mtredi
  ka: მტრედი
  en: pigeon, dove
  usage: The grey bird in the square and the white bird of peace share this name.
- id: mukhlukhi
  ka: მუხლუხი
  en: caterpillar
  usage: Also heard as მუხლუხო. Each ხ is like the end of Scottish "loch".
- id: nagazi
  ka: ნაგაზი
  en: sheepdog
  usage: The large dog that guards flocks in the mountains. Give it a wide berth and call out to the shepherd.
  forms:
    ნაგაზები: sheepdogs
- id: niangi
  ka: ნიანგი
  en: crocodile
  usage: False tears are ნიანგის ცრემლები, just as in English.
- id: oboba
  ka: ობობა
  en: spider
  usage: Its web is ობობას ქსელი, with the same ქსელი that means a phone network.
  forms:
    ობობამ: spider (as the one that did it)
- id: pepela
  ka: პეპელა
  en: butterfly
  usage: Shortens in the plural to პეპლები.
- id: zhirapi
  ka: ჟირაფი
  en: giraffe
  usage: Starts with ჟ, the sound in the middle of "measure".
- id: rvapekha
  ka: რვაფეხა
  en: octopus
  usage: Literally "eight-legged", from რვა and ფეხი.
- id: rtsqili
  ka: რწყილი
  en: flea
  usage: Stays singular in რწყილის წამალი (flea treatment). Before და (and), the form რწყილის may gain an extra ა.
  forms:
    რწყილისა: of, for fleas
- id: sadave
  ka: სადავე
  en: reins
  usage: The singular is enough for the pair. The bridle is აღვირი.
- id: sakoneli
  ka: საქონელი
  en: cattle; goods
  usage: Beef is საქონლის ხორცი, "cattle's meat", with the ე dropped. At customs or in trade the same word means goods.
  forms:
    საქონლის: of cattle; beef
- id: spilo
  ka: სპილო
  en: elephant
  usage: Ivory is სპილოს ძვალი, "elephant's bone".
- id: sterilizatsia
  ka: სტერილიზაცია
  en: spaying, sterilisation
  usage: At the vet's it usually refers to females; for males the word is კასტრაცია. It also means sterilising instruments.
- id: tarakani
  ka: ტარაკანი
  en: cockroach
  usage: Both ტ and კ are sharp sounds made with no puff of breath. If you are unsure what you saw, say მწერი, insect.
- id: takhi
  ka: ტახი
  en: boar
  usage: Any male pig. To be clear that it is wild, say გარეული ტახი.
- id: tkipa
  ka: ტკიპა
  en: tick
  usage: A tick bites with the same verb as a dog, so "a tick bit me" is ტკიპამ მიკბინა.
  forms:
    ტკიპამ: a tick (as the doer)
    ტკიპის: of, for ticks
- id: para
  ka: ფარა
  en: flock
  usage: Used for sheep, which in the mountains are guarded by large dogs. A herd of cows is ნახირი.
  forms:
    ფარის: of the flock
- id: parshevangi
  ka: ფარშევანგი
  en: peacock
  usage: Four syllables, with the ნ and the hard გ both sounded before the last vowel.
- id: prta
  ka: ფრთა
  en: wing
  usage: A single syllable. It serves for birds and planes, and chicken wings on a menu are ქათმის ფრთები.
- id: putkari
  ka: ფუტკარი
  en: bee
  usage: In everyday Georgian a bee bites rather than stings, so "it stung me" is მიკბინა. Beekeepers use the singular for all their hives.
  forms:
    ფუტკარმა: bee (as the doer of a past action)
- id: ghamura
  ka: ღამურა
  en: bat (animal)
  usage: Named after ღამე, night.
- id: ghori
  ka: ღორი
  en: pig
  usage: There is no separate word for pork, which is ღორის ხორცი, "pig's meat".
  forms:
    ღორები: pigs
    ღორის: pig's; pork
- id: qiqinebs
  ka: ყიყინებს
  en: it croaks
  usage: Ends the frog tongue-twister that Georgians love to give foreigners, because each of its words has the throaty ყ.
- id: chiti
  ka: ჩიტი
  en: bird
  usage: A small bird, such as a sparrow. The word for birds of every size is ფრინველი.
- id: tskheni
  ka: ცხენი
  en: horse
  usage: Riding is "sitting on a horse", ცხენზე ჯდომა. An owner says ცხენი მყავს, as with every animal.
  forms:
    ცხენებით: with horses, on horseback
    ცხენზე: on a horse
    ცხენით: by horse, on horseback
- id: tskhvari
  ka: ცხვარი
  en: sheep
  usage: The singular often stands for a whole flock. It drops its ა in ცხვრის, and is one vowel away from ცხვირი (nose).
  forms:
    ცხვართან: near the sheep
    ცხვრის: sheep's; of mutton, lamb
- id: tskhoveli
  ka: ცხოველი
  en: animal
  usage: A pet is შინაური ცხოველი, a "household animal". The old plural ცხოველთა survives in the names of institutions.
  forms:
    ცხოველებით: with animals
    ცხოველთა: of, for animals
    ცხოველის: of an animal
- id: dzaghli
  ka: ძაღლი
  en: dog
  usage: ავი ძაღლი on a gate warns of a fierce one. An owner says ძაღლი მყავს, not მაქვს.
  forms:
    ძაღლები: dogs
    ძაღლების: of dogs
    ძაღლებს: dogs (as the object); to the dogs
    ძაღლია: it's a dog; there's a dog
    ძაღლმა: a dog (as the subject of a past action)
- id: dzrokha
  ka: ძროხა
  en: cow
  usage: Used for the animal and its milk and cheese. Beef is usually საქონლის ხორცი, "cattle meat".
  forms:
    ძროხები: cows
    ძროხის: cow's, of a cow
- id: tsitsila
  ka: წიწილა
  en: chick
  usage: On a menu it is a young chicken, often flattened and fried whole.
- id: chia
  ka: ჭია
  en: worm
  usage: Covers worms in the gut as well as grubs in fruit. An earthworm is ჭიაყელა.
  forms:
    ჭიის: of, for worms
- id: chiamaia
  ka: ჭიამაია
  en: ladybird
  usage: Sounds like ჭია, worm or bug, followed by the woman's name მაია.
- id: chianchvela
  ka: ჭიანჭველა
  en: ant
  usage: Has the sharp ჭ twice. It starts like ჭია, worm.
- id: khari
  ka: ხარი
  en: bull, ox
  usage: Covers both, though a breeding bull is also called ბუღა. The cow is ძროხა and the calf ხბო.
- id: khvliki
  ka: ხვლიკი
  en: lizard
  usage: "Only two syllables: say ხვლ together, with no vowel in between."
- id: khocho
  ka: ხოჭო
  en: beetle
  usage: "Keeps its final ო before endings: ხოჭოს, ხოჭოები."
