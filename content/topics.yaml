- id: basics
  title: First words
  free: yes
  situations:
    - greetings
    - goodbyes
    - courtesy
    - yes-no
    - addressing
    - introductions
    - understanding
    - questions
    - needs
    - toilets
    - signs
    - queues
- id: numbers
  title: Numbers, time and money
  situations:
    - count-small
    - count-large
    - ordinals
    - measures
    - clock
    - days
    - dates
    - prices
    - paying
    - bargaining
    - exchange
    - atm
- id: arrival
  title: Arriving and staying connected
  situations:
    - passport
    - customs
    - luggage
    - night-arrival
    - flights
    - land-border
    - sim
    - top-up
    - wifi
    - calls
- id: city
  title: Getting around town
  situations:
    - ask-way
    - hear-way
    - taxi
    - taxi-app
    - taxi-ride
    - taxi-trouble
    - travel-card
    - metro
    - city-bus
    - cable-car
    - access
- id: journeys
  title: Travelling between towns
  situations:
    - marshrutka-find
    - marshrutka-ride
    - destinations
    - train-tickets
    - train-ride
    - driver
    - car-hire
    - fuel
    - breakdown
    - roads
    - hitching
    - checkpoints
- id: stay
  title: Hotels and guesthouses
  situations:
    - booking
    - hotel
    - late-arrival
    - room-requests
    - room-problems
    - guesthouse
    - guesthouse-meals
    - laundry
    - checkout
- id: food
  title: Cafés and restaurants
  situations:
    - table
    - ordering
    - cafe
    - khinkali
    - bakery
    - dishes
    - soft-drinks
    - nut-allergy
    - other-allergies
    - vegetarian
    - preferences
    - meal-problems
    - bill
    - bar
- id: supra
  title: The feast, toasts and wine
  situations:
    - invited
    - feast
    - tamada
    - toasts-first
    - toasts-family
    - toasts-friends
    - toasts-departed
    - toasts-guest
    - declining
    - songs
    - leaving-feast
    - winery
    - rtveli
- id: shopping
  title: Markets and shops
  situations:
    - market
    - cheese-meat
    - spices
    - supermarket
    - toiletries
    - clothes
    - souvenirs
    - books
    - flowers
    - repairs
    - returns
- id: outdoors
  title: Sights and mountains
  situations:
    - museums
    - churches
    - baths
    - photos
    - shows
    - beach
    - hike-plan
    - trail
    - dogs
    - camping
    - weather
    - riding
    - skiing
- id: health
  title: Health and emergencies
  situations:
    - help
    - collapse
    - rescue
    - crash
    - police
    - harassment
    - pharmacy
    - doctor
    - symptoms
    - injuries
    - history
    - hospital
    - dentist
    - pregnancy
- id: living
  title: Home and errands
  situations:
    - flat-view
    - lease
    - utilities
    - home-repairs
    - home-internet
    - neighbours
    - courier
    - parcels
    - bank
    - service-hall
    - work
    - kindergarten
    - children
    - vet
    - hair-gym
- id: friends
  title: Small talk with friends
  situations:
    - catching-up
    - about-georgia
    - my-family
    - jobs
    - interests
    - plans
    - texting
    - slang
    - feelings
    - disagreeing
    - learning
    - dating
- id: family
  title: In-laws and occasions
  situations:
    - in-laws
    - relatives
    - endearments
    - helping
    - village
    - boundaries
    - birthdays
    - weddings
    - births
    - new-year
    - easter
    - condolences
