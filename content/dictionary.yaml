- id: greetings
  title: Greetings and exclamations
- id: people
  title: People and family
- id: pronouns
  title: Pronouns and questions
- id: numbers
  title: Numbers and amounts
- id: time
  title: Time and calendar
- id: dishes
  title: Dishes and groceries
- id: produce
  title: Fruit, vegetables and herbs
- id: drinks
  title: Wine and drinks
- id: kitchen
  title: Cooking and eating
- id: customs
  title: Feasts, faith and customs
- id: body
  title: The body
- id: health
  title: Illness and medicine
- id: safety
  title: Emergencies and safety
- id: home
  title: Home and hotel
- id: washing
  title: Washing and grooming
- id: repairs
  title: Tools and repairs
- id: clothes
  title: Clothes and crafts
- id: money
  title: Money and shopping
- id: town
  title: Around town
- id: directions
  title: Directions and positions
- id: transport
  title: Transport and driving
- id: places
  title: Places, countries and languages
- id: nature
  title: Nature and weather
- id: animals
  title: Animals
- id: leisure
  title: Sport, art and leisure
- id: work
  title: Work and school
- id: documents
  title: Documents and post
- id: technology
  title: Phone and internet
- id: feelings
  title: Feelings and thoughts
- id: talking
  title: Speaking, hearing and seeing
- id: motion
  title: Coming, going and staying
- id: handling
  title: Giving, taking and making
- id: being
  title: Being, having and wanting
- id: qualities
  title: Colours and qualities
- id: linking
  title: Linking words
