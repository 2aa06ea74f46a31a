- id: first-breathing-round
  kind: breathe
  title: Do one breathing round
  hint: 2 min · easiest while you feel calm
  programWeek: 1

- id: read-false-alarm
  kind: read
  refId: false-alarm
  title: Meet the false alarm
  hint: Short read · what a panic attack is
  programWeek: 1

- id: first-diary-entry
  kind: diary
  title: Log your day
  hint: 1 min · a few taps are enough
  programWeek: 1

- id: read-body-alarm
  kind: read
  refId: body-alarm
  title: Learn what your body is doing
  hint: Short read · the sensations, explained
  programWeek: 1

- id: practise-feel-the-ground
  kind: practise
  refId: feel-the-ground
  title: Feel the ground
  hint: 1 min · sitting or standing
  programWeek: 1

- id: read-fear-loop
  kind: read
  refId: fear-loop
  title: See how fear feeds itself
  hint: Short read · and where the loop can open
  programWeek: 1

- id: meditate-arriving
  kind: meditate
  refId: arriving
  title: Take three minutes to arrive
  hint: 3 min · your eyes can stay open
  programWeek: 1

- id: read-why-me
  kind: read
  refId: why-me
  title: Explore “Why me?”
  hint: Short read · many causes, no blame
  programWeek: 2

- id: diary-influences
  kind: diary
  title: Note what shaped your day
  hint: 1 min · sleep, coffee, stress, company
  programWeek: 2

- id: practise-name-it
  kind: practise
  refId: name-it
  title: Put a feeling into words
  hint: Under 2 min · any feeling will do
  programWeek: 2

- id: read-food-and-drink
  kind: read
  refId: food-and-drink
  title: Look at what you eat and drink
  hint: Short read · coffee, alcohol and meals
  programWeek: 2

- id: meditate-sounds-around-you
  kind: meditate
  refId: sounds-around-you
  title: Listen to the world around you
  hint: 5 min · no quiet room needed
  programWeek: 2

- id: read-learning-afterwards
  kind: read
  refId: learning-afterwards
  title: Learn from an attack
  hint: Short read · three useful questions
  programWeek: 2

- id: read-brain
  kind: read
  refId: brain
  title: Look inside the anxious brain
  hint: Short read · what research can tell us
  programWeek: 2

- id: read-riding-it-out
  kind: read
  refId: riding-it-out
  title: Learn to ride it out
  hint: Short read · why less struggle helps
  programWeek: 3

- id: practise-ride-the-wave
  kind: practise
  refId: ride-the-wave
  title: Ride a small wave
  hint: 3 min · mild nerves are ideal
  programWeek: 3

- id: read-breathing
  kind: read
  refId: breathing
  title: Find out why less air helps
  hint: Short read · slow and light
  programWeek: 3

- id: practise-long-exhale
  kind: practise
  refId: long-exhale
  title: Lengthen your out-breath
  hint: 2 min · slower, but no bigger
  programWeek: 3

- id: read-thoughts
  kind: read
  refId: thoughts
  title: Get to know your “what ifs”
  hint: Short read · a thought is not a forecast
  programWeek: 3

- id: practise-check-the-thought
  kind: practise
  refId: check-the-thought
  title: Check one frightening thought
  hint: Under 3 min · pick a familiar one
  programWeek: 3

- id: practise-five-senses
  kind: practise
  refId: five-senses
  title: Use your five senses
  hint: 2 min · try it away from home
  programWeek: 3

- id: read-safety-habits
  kind: read
  refId: safety-habits
  title: Spot your safety habits
  hint: Short read · the cost of “just in case”
  programWeek: 4

- id: diary-safety-habit
  kind: diary
  title: Note one “just in case” habit
  hint: 2 min · what is it meant to prevent?
  programWeek: 4

- id: practise-look-outward
  kind: practise
  refId: look-outward
  title: Look outward instead of checking
  hint: 2 min · leave your pulse to itself
  programWeek: 4

- id: read-confrontation
  kind: read
  refId: confrontation
  title: Learn how to test a fear
  hint: Short read · small steps, real evidence
  programWeek: 4

- id: start-fear-ladder
  kind: hierarchy
  title: Add a step to your Fear ladder
  hint: 3 min · something you miss doing
  programWeek: 4

- id: practise-keep-going
  kind: practise
  refId: keep-going
  title: Keep going, nerves and all
  hint: 2 min · during an everyday job
  programWeek: 4

- id: exposure-without-habit
  kind: exposure
  title: Try a step with one habit less
  hint: Fear ladder · keep prescribed medicine
  programWeek: 4

- id: interoceptive-head-turning
  kind: interoceptive
  refId: head-turning
  title: Meet a little dizziness
  hint: 30 sec · Sensation practice, seated
  programWeek: 4

- id: read-in-public
  kind: read
  refId: in-public
  title: Prepare for panic in public
  hint: Short read · less shows than you think
  programWeek: 5

- id: exposure-test-prediction
  kind: exposure
  title: Put a prediction to the test
  hint: Fear ladder · hard, but doable
  programWeek: 5

- id: meditate-room-for-fear
  kind: meditate
  refId: room-for-fear
  title: Make some room for fear
  hint: 8 min · you set the distance
  programWeek: 5

- id: exposure-repeat-step
  kind: exposure
  title: Take the same step again
  hint: Fear ladder · was it only luck?
  programWeek: 5

- id: practise-kind-words
  kind: practise
  refId: kind-words
  title: Give yourself a kind word
  hint: Under 2 min · this is hard work
  programWeek: 5

- id: exposure-vary-step
  kind: exposure
  title: Try it somewhere new
  hint: Fear ladder · change the place or time
  programWeek: 5

- id: diary-surprise
  kind: diary
  title: Write down what surprised you
  hint: 2 min · what you feared, what happened
  programWeek: 5

- id: interoceptive-body-tensing
  kind: interoceptive
  refId: body-tensing
  title: Let yourself tremble
  hint: 1 min · Sensation practice, seated
  programWeek: 5

- id: read-sleep-and-exercise
  kind: read
  refId: sleep-and-exercise
  title: Build steadier days
  hint: Short read · sleep and movement
  programWeek: 6

- id: exposure-next-step
  kind: exposure
  title: Climb one step higher
  hint: Fear ladder · the attempt is what counts
  programWeek: 6

- id: read-night-panic
  kind: read
  refId: night-panic
  title: Have a plan for bad nights
  hint: Short read · best read by daylight
  programWeek: 6

- id: meditate-kindness
  kind: meditate
  refId: kindness
  title: Practise kindness for hard days
  hint: 6 min · a setback is not a failure
  programWeek: 6

- id: read-getting-help
  kind: read
  refId: getting-help
  title: Know when to get help
  hint: Short read · who to ask, what to say
  programWeek: 6

- id: add-next-goal
  kind: hierarchy
  title: Choose your next goal
  hint: Fear ladder · one for the coming month
  programWeek: 6

- id: diary-setback-plan
  kind: diary
  title: Write a note for a hard day
  hint: 5 min · what will you want to remember?
  programWeek: 6

- id: interoceptive-running
  kind: interoceptive
  refId: running-on-the-spot
  title: Let your heart beat faster
  hint: 1 min · Sensation practice, standing
  programWeek: 6

- id: everyday-breathing
  kind: breathe
  title: Breathe slow and light
  hint: 2 min · keep it familiar

- id: everyday-exposure
  kind: exposure
  title: Do something you’d rather avoid
  hint: Fear ladder · keep the ground you’ve won

- id: meditate-counting-breaths
  kind: meditate
  refId: counting-breaths
  title: Sit and count your breaths
  hint: 8 min · losing count is part of it

- id: everyday-diary
  kind: diary
  title: Check in with your diary
  hint: 1 min · good days belong there too

- id: read-alternative-medicine
  kind: read
  refId: alternative-medicine
  title: Weigh up herbal remedies
  hint: Short read · the evidence and the risks

- id: meditate-walking
  kind: meditate
  refId: walking
  title: Walk with nowhere to get to
  hint: 5 min · a few metres are enough

- id: practise-loosen-up
  kind: practise
  refId: loosen-up
  title: Loosen your grip
  hint: Under 2 min · from jaw to knees

- id: meditate-passing-clouds
  kind: meditate
  refId: passing-clouds
  title: Watch your thoughts drift by
  hint: 6 min · nothing to solve
