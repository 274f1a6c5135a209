export const TAXI_FILE = "situations/city/taxi.yaml";
export const WORDS_FILE = "words/travel.yaml";

/** A small valid source tree, keyed by path. */
export const CONTENT_FIXTURE = {
  "version.json": '{ "version": 0, "publishedAt": "2027-01-08T00:00:00.000Z", "packHash": "" }\n',
  "topics.yaml": `\
- id: basics
  title: First words
  free: yes
  situations:
    - greetings
- id: city
  title: Getting around town
  situations:
    - taxi
    - help
`,
  "situations/basics/greetings.yaml": `\
title: Greetings
advice: Greet first.
search: [hi]
phrases:
  - id: greetings-01
    en: Hello!
    ka: გამარჯობა!
`,
  [TAXI_FILE]: `\
title: Hailing a taxi
advice: Agree on the fare first.
search: [cab, fare]
patterns:
  - id: where-is
    en: Where is the ___?
    ka: სად არის ___?
phrases:
  - id: taxi-01
    en: Where is the taxi?
    ka: სად არის ტაქსი?
    pattern: where-is
  - id: taxi-02
    en: Where is the hotel?
    ka: სად არის სასტუმრო?
    pattern: where-is
  - id: taxi-03
    en: No, by taxi.
    ka: არა, ტაქსით.
    speaker: them
    register: polite
    note: The ending means "by".
  - id: taxi-04
    en: Sister and brother.
    ka: და და ძმა.
    senses: { და: [da-sister, da-and] }
`,
  "situations/city/help.yaml": `\
title: Asking for help
free: yes
advice: Be brief.
search: [emergency]
phrases:
  - id: help-01
    en: Good day!
    ka: გამარჯობა!
`,
  "dictionary.yaml": `\
- id: travel
  title: Travel
- id: everyday
  title: Everyday words
`,
  [WORDS_FILE]: `\
- id: taksi
  ka: ტაქსი
  en: taxi
  usage: Keeps its last vowel.
  forms:
    ტაქსით: by taxi
- id: sastumro
  ka: სასტუმრო
  en: hotel
  usage: Literally, a place for guests.
`,
  "words/everyday.yaml": `\
- { id: gamarjoba, ka: გამარჯობა, en: hello, usage: For any time of day. }
- { id: sad, ka: სად, en: where, usage: Precedes the verb. }
- { id: aris, ka: არის, en: is, usage: Often shortened. }
- { id: ara, ka: არა, en: no, usage: Stands alone. }
- { id: da-and, ka: და, en: and, usage: Joins words. }
- { id: da-sister, ka: და, en: sister, usage: Older or younger. }
- { id: dzma, ka: ძმა, en: brother, usage: Also a close friend. }
`,
  "pictures/icons.yaml": `\
topics:
  basics: noto-waving-hand
  city: noto-taxi
dictionary:
  travel: noto-airplane
  everyday: noto-house
`,
  "pictures/words.yaml": "taksi: noto-taxi\n",
  "spelling/allow/city.yaml": "ტაქსით: The instrumental of a loanword.\n",
  "spelling/deny.yaml": "ყავს: ჰყავს\n",
};
