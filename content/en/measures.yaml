- id: five-senses
  title: Five senses
  summary: Find your way back to where you are, one sense at a time.
  icon: eye
  steps:
    - text: Pause where you are. The fear can stay while you look around.
      seconds: 10
    - text: "Name five things you can see. Give each a detail: a blue mug, a scuffed door."
      seconds: 30
    - text: Touch four things. Are they rough or smooth, warm or cool?
      seconds: 25
    - text: Listen for three sounds, near or far.
      seconds: 20
    - text: Find two smells. Your sleeve and the air will do.
      seconds: 15
    - text: Notice one taste, however faint.
      seconds: 10
    - text: Take in the whole scene. What would you like to do next?
      seconds: 10
  practiceAdvice: >-
    Try it once a day in an ordinary moment, somewhere different each time. Go slowly and
    really look: one thing seen properly is worth more than five ticked off. Skip any sense
    that doesn’t suit you. The aim is to notice that there is more here than fear, so it counts
    even when the fear stays.

- id: feel-the-ground
  title: Feel the ground
  summary: A minute of solid contact when things feel wobbly or unreal.
  icon: footprints
  steps:
    - text: Sitting or standing, put both feet flat on the floor.
      seconds: 10
    - text: "Press down gently: heels first, then toes. Feel the floor press back."
      seconds: 15
    - text: Shift your weight a little to the left, then to the right.
      seconds: 10
    - text: Come back to the middle and stop pressing. The ground does the holding.
      seconds: 15
    - text: Look up. Tell yourself where you are and what day it is.
      seconds: 10
  practiceAdvice: >-
    Practise while you wait for the kettle or the bus. Keep your knees soft and your eyes
    open. If you catch yourself stiffening your legs or gripping something, try easing off
    a little and see what happens. If you can’t feel your feet well, use your back against
    the chair or your hands on a table.

- id: ride-the-wave
  title: Ride the wave
  summary: Let fear rise, peak and fall without a struggle.
  icon: waves
  steps:
    - text: "Tell yourself: “Here is a wave. I don’t have to stop it.”"
      seconds: 15
    - text: How high is it right now, from 0 to 10?
      seconds: 15
    - text: Notice where you are bracing against it. Give way there, just a little.
      seconds: 25
    - text: Picture a boat on the swell. It rises with the water and makes no effort.
      seconds: 30
    - text: When a “what if” turns up, leave it unanswered and go back to watching.
      seconds: 30
    - text: Let time pass. There is nothing else to do.
      seconds: 35
    - text: How high is the wave now? Higher, lower and the same are all fine.
      seconds: 15
    - text: You stayed with it. Turn back to your day, at your own pace.
      seconds: 15
  practiceAdvice: >-
    Learn on small waves: impatience in a queue, nerves before a phone call. The usual trap
    is to allow the fear in order to get rid of it, and to keep checking whether that has
    worked. When you notice this, go back to watching. You have practised well if you struggled
    a little less, whatever the number did.
  caution: This is for panic that you recognise. With chest pain, fainting, or symptoms that are new or different, call emergency services.

- id: long-exhale
  title: A longer out-breath
  summary: Slow, light breaths for when you feel like gulping air.
  icon: wind
  steps:
    - text: Let your shoulders drop. Leave your breath as it is for a moment.
      seconds: 10
    - text: Breathe out through soft lips, as if cooling a spoonful of soup.
      seconds: 15
    - text: Let a small, quiet breath come in through your nose.
      seconds: 15
    - text: "Count along: in for three, out for four. No need to hold."
      seconds: 30
    - text: If it comes easily, try in for four, out for six. Slower, but no bigger.
      seconds: 40
    - text: Drop the counting. Your breath carries on by itself.
      seconds: 10
  practiceAdvice: >-
    Practise once or twice a day while you feel fairly calm; it can take several days to feel
    natural. Keep each breath so light that someone beside you would not hear it, because
    big breaths can add to tingling and dizziness. Use it to help you stay where you are.
    Panic also passes when you don’t breathe in any special way.
  caution: >-
    If you get dizzy or short of air, go back to your own rhythm. If you are wheezing, have
    blue lips or are too breathless to speak, call emergency services.

- id: name-it
  title: Name it
  summary: Put plain words to what is happening and gain a little distance.
  icon: tag
  steps:
    - text: "Name the feeling, silently or aloud: “This is fear.”"
      seconds: 15
    - text: "Name one sensation as a reporter would: “Warm face.” “Tingling hands.”"
      seconds: 15
    - text: "Name the thought, starting with: “I’m having the thought that…”"
      seconds: 20
    - text: "Name the urge: to leave, to check, to hold on. You can notice it without following it."
      seconds: 20
    - text: "Now name your choice: “I feel afraid, and I’m going to…”"
      seconds: 20
  practiceAdvice: >-
    Practise on everyday feelings, pleasant ones too. Choose words that describe rather than
    predict: “fast heartbeat” is a description, “something terrible is coming” is a prediction.
    Name each thing once, in a friendly tone, and move on. There is no need to search your
    body for more.

- id: check-the-thought
  title: Check the thought
  summary: Hold a frightening prediction up against your own experience.
  icon: brain
  steps:
    - text: What exactly does the fear say will happen? Put it in one sentence.
      seconds: 25
    - text: How likely does that feel, from 0 to 100?
      seconds: 15
    - text: Has the fear said this before? What actually happened then?
      seconds: 30
    - text: What else might be playing a part? Think of stress, coffee, heat or a short night.
      seconds: 30
    - text: "Find a fairer sentence that you can believe, such as: “I’ve felt this before, and it passed.”"
      seconds: 30
    - text: Leave the debate there. What would you do next if that sentence were true?
      seconds: 20
  practiceAdvice: >-
    Start on paper, some time after an attack, when thinking is easier. Be specific: “I’ll
    collapse in this queue” can be checked, “It’ll be awful” cannot. Look for a fair answer
    rather than a cheerful one. Go through the questions once only, because round after round
    of arguing turns into another way of worrying.
  caution: No question can rule out a medical emergency. With chest pain, fainting, or symptoms that are new or different, call emergency services.

- id: loosen-up
  title: Loosen up
  summary: Stop bracing, from your jaw down to your knees.
  icon: feather
  steps:
    - text: Let your teeth part and your tongue lie loose.
      seconds: 15
    - text: Roll your shoulders once, and leave them where they land.
      seconds: 15
    - text: Uncurl your fingers. Hold your phone a little more lightly.
      seconds: 15
    - text: If you are holding your stomach in, let it go.
      seconds: 15
    - text: Unlock your knees. If your legs want to tremble, let them.
      seconds: 15
    - text: Some tension will stay. It can come along as you carry on.
      seconds: 15
  practiceAdvice: >-
    Tie it to something you do every day, such as sitting down at your desk. You don’t need
    to tense anything first, and you don’t need to end up relaxed. You are finding out what
    happens when you stop holding yourself together so tightly. Later, try it in a place that
    makes you uneasy.
  caution: Letting go can briefly make some people more anxious. Keep your eyes open, and leave out any movement that hurts.

- id: cool-wrists
  title: Cool wrists
  summary: One clear, simple sensation when you feel hot or far away.
  icon: droplets
  steps:
    - text: Run a tap until it is cool, or dampen a cloth.
      seconds: 15
    - text: Cool the inside of one wrist. Keep breathing as usual.
      seconds: 20
    - text: Change sides. Where exactly does the coolness begin and end?
      seconds: 20
    - text: Dry your hands slowly and feel the warmth come back.
      seconds: 20
    - text: Look around, then go back to what you were doing.
      seconds: 15
  practiceAdvice: >-
    Practise when you wash your hands anyway. Cool is enough; the point is to pay attention,
    not to give yourself a shock. If you notice that you look for a tap wherever you go, or
    won’t leave home without water, this has become a safety habit. Leave it out now and then,
    and see how you manage.
  caution: >-
    Wrists only: no ice, no face under water and no holding your breath. Skip this if cold
    gives you a rash or painful fingers. With a heart condition, ask a doctor first.

- id: look-outward
  title: Look outward
  summary: Turn the spotlight from your body to the world around you.
  icon: compass
  steps:
    - text: Notice how much of your attention is on your body just now.
      seconds: 10
    - text: Choose something near you. Describe it as if to someone who had to draw it.
      seconds: 30
    - text: Find the furthest thing you can see. Follow its outline with your eyes.
      seconds: 25
    - text: Pick a colour. How many places can you find it in?
      seconds: 25
    - text: When your attention slips inward, that’s normal. Lead it out again, to a sound this time.
      seconds: 20
    - text: Let your view widen, and rejoin what is going on.
      seconds: 10
  practiceAdvice: >-
    Practise on a walk, on the bus or in a conversation. Your attention will keep returning
    to your body, and each time you lead it out again is one repetition of the skill. You
    aren’t hiding from the sensations. They can carry on in the background, like a radio in
    another room.

- id: kind-words
  title: Kind words
  summary: Speak to yourself as you would to a frightened friend.
  icon: hand-heart
  steps:
    - text: If it feels all right, rest one hand on your other arm.
      seconds: 15
    - text: "Admit how it is: “This is really hard right now.”"
      seconds: 15
    - text: "Remind yourself: “Many people know this feeling. It isn’t a weakness.”"
      seconds: 15
    - text: What would you say to a friend who felt this way?
      seconds: 20
    - text: Say those words to yourself, slowly and in the same tone of voice.
      seconds: 25
  practiceAdvice: >-
    Find your sentence on a good day and try it on small mishaps first. It should sound like
    you, and you should be able to believe it. “I’m doing what I can” carries further than
    “Everything is fine”. If kindness feels awkward at first, aim for fair instead.

- id: keep-going
  title: Keep going
  summary: Carry on with the next small thing, and bring the fear along.
  icon: route
  steps:
    - text: Notice the urge to get away. You can decide about that in two minutes.
      seconds: 15
    - text: What were you doing before the fear arrived?
      seconds: 15
    - text: "Choose the smallest next step: one item in the basket, one line of the email."
      seconds: 15
    - text: Do it now, without rushing. Shaky counts.
      seconds: 30
    - text: Now do the step after that.
      seconds: 30
    - text: Notice what you just did while feeling afraid. Could you stay a little longer?
      seconds: 15
  practiceAdvice: >-
    Begin with mild nerves and a simple job, such as washing up. Move at your normal pace
    or a little slower, since rushing to get it over with is a kind of escape. Judge the attempt
    by what you did, not by how you felt. If you do leave, go back when you can, even for
    a minute.
  caution: >-
    If you are driving, using machinery or up a ladder, stop safely first. With chest pain,
    fainting, or symptoms that are new or different, call emergency services.

- id: slow-walk
  title: A slow walk
  summary: Give restless energy somewhere to go, without running away.
  icon: leaf
  steps:
    - text: Choose a short, clear stretch. A hallway is plenty.
      seconds: 15
    - text: Start walking at whatever pace your body wants.
      seconds: 25
    - text: Ease down to a stroll. Let your arms swing.
      seconds: 35
    - text: Feel each foot land, roll and lift. Left, then right.
      seconds: 45
    - text: Keep walking and look about. What are you passing?
      seconds: 40
    - text: Walk back to where you began, and pick up where you left off.
      seconds: 20
  practiceAdvice: >-
    Practise on a route you take anyway. Read each step, then lower the phone and look where
    you are going. Always finish where you started: coming back is what makes this a walk
    rather than an escape. If you use a wheelchair, follow the rhythm of your hands or the
    feel of the ground under the wheels.
  caution: Stay on level ground, away from traffic, stairs and platform edges. If you feel about to faint, sit or lie down and ask for help.
