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
- id: veterinari
  ka: ვეტერინარი
  en: vet
  usage: "As with any doctor, going to one takes -თან: ვეტერინართან. You will also hear ვეტექიმი."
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
- id: kata
  ka: კატა
  en: cat
  usage: As with all animals, you "have" one with მყავს. A kitten is კნუტი.
  forms:
    კატამ: a cat (as past-tense subject)
    კატის: of a cat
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
- id: lekvi
  ka: ლეკვი
  en: puppy
  usage: Unrelated in form to ძაღლი, dog. It is also used for a wolf cub.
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
- id: mikbina
  ka: მიკბინა
  en: it bit, stung me
  usage: Used of insects as well as dogs and snakes. The biter takes -მა or -მ, as in ძაღლმა.
  forms:
    იკბინება: it bites
- id: movepero
  ka: მოვეფერო
  en: (may I) stroke
  usage: Covers petting an animal and showing affection to a person, by touch or with kind words. The one petted takes -ს.
- id: motsvela
  ka: მოწველა
  en: milking
  usage: The animal goes first in its "of" form, as in ძროხის მოწველა. It looks much like მოწევა (smoking).
- id: nagazi
  ka: ნაგაზი
  en: sheepdog
  usage: The large dog that guards flocks in the mountains. Give it a wide berth and call out to the shepherd.
  forms:
    ნაგაზები: sheepdogs
- id: oboba
  ka: ობობა
  en: spider
  usage: Its web is ობობას ქსელი, with the same ქსელი that means a phone network.
  forms:
    ობობამ: spider (as the one that did it)
- id: rtsqili
  ka: რწყილი
  en: flea
  usage: The ending -ის may gain an extra ა before და, and, as in რწყილისა და ტკიპის.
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
- id: sterilizatsia
  ka: სტერილიზაცია
  en: spaying, sterilisation
  usage: At the vet's it usually refers to females; for males the word is კასტრაცია. It also means sterilising instruments.
- id: tarakani
  ka: ტარაკანი
  en: cockroach
  usage: Both ტ and კ are sharp sounds made with no puff of breath. If you are unsure what you saw, say მწერი, insect.
- id: tkipa
  ka: ტკიპა
  en: tick
  usage: A tick bites with the same verb as a dog, მიკბინა, and the biter takes -მ.
  forms:
    ტკიპამ: a tick (as the doer)
    ტკიპის: of, for ticks
- id: para
  ka: ფარა
  en: flock
  usage: Used for sheep, which in the mountains are guarded by large dogs. A herd of cows is ნახირი.
  forms:
    ფარის: of the flock
- id: putkari
  ka: ფუტკარი
  en: bee
  usage: In everyday Georgian a bee bites rather than stings, so "it stung me" is მიკბინა. Beekeepers use the singular for all their hives.
  forms:
    ფუტკარმა: bee (as the doer of a past action)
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
- id: chia
  ka: ჭია
  en: worm
  usage: Covers worms in the gut as well as grubs in fruit. An earthworm is ჭიაყელა.
  forms:
    ჭიის: of, for worms
