- id: main
  title: Talk-down
  summary: One small step at a time
  steps:
    - text: Take this one small step at a time. If you’re driving, pull over safely first.
      pauseS: 3
    - text: Chest pain, or symptoms that are new or different? Call emergency services now.
      pauseS: 3
    - text: Call too if you’ve fainted or can barely speak. If you’re unsure, make the call.
      pauseS: 3
    - text: If this is panic, it will pass.
      pauseS: 4
    - text: It can feel terrifying. Panic itself is not dangerous.
      pauseS: 4
    - text: Panic is your body’s alarm, ringing very loudly. It winds down by itself.
      pauseS: 4
    - text: You don’t have to fight this. Let the wave pass through.
      pauseS: 6
    - text: If you can, stay where you are for now.
      pauseS: 6
    - text: Your heart may race, and your hands may shake. You can let them.
      pauseS: 7
    - text: "Try saying to yourself: “This fear can be here.”"
      pauseS: 8
    - text: Think of a small boat on a wave. It lifts, and it comes down again.
      pauseS: 7
    - text: Now see if you can watch the fear a little.
      pauseS: 8
    - text: How strong is it, from zero to ten? Any number is all right.
      pauseS: 9
    - text: Your mind may be shouting “what if”. You don’t need to answer.
      pauseS: 10
    - text: Fear never stays quite the same. Notice how it swells and eases.
      pauseS: 11
    - text: If you like, let the air out slowly. Softly, as if cooling tea.
      pauseS: 7
    - text: Let the next breath come by itself. Small breaths are enough.
      pauseS: 7
    - text: And out again, slow and light.
      pauseS: 9
    - text: If that feels like effort, leave your breath alone.
      pauseS: 6
    - text: Now feel whatever is beneath you. Let it take your weight.
      pauseS: 8
    - text: Look slowly around you. Let your eyes settle on one thing.
      pauseS: 10
    - text: What colour is it? How would it feel to touch?
      pauseS: 8
    - text: What were you doing before this began?
      pauseS: 8
    - text: Pick up one tiny part of that again. The fear can come along.
      pauseS: 11
    - text: Another wave may come. Give that one time too.
      pauseS: 15
    - text: Let it rise, and let it fall.
      pauseS: 15
    - text: Feel the ground again. Notice what is around you.
      pauseS: 15
    - text: There is nothing to get right. Let a little more time pass.
      pauseS: 18
    - text: You came through these minutes. That was your own doing.
      pauseS: 5
    - text: If you’re still anxious, you did nothing wrong. Some waves take longer.
      pauseS: 5
    - text: You can go through this again, or call someone. If anything feels different, get medical help.
      pauseS: 5
    - text: Later, you might note this in your diary. For now, go gently.
      pauseS: 5

- id: night
  title: At night
  summary: For waking up in fear
  steps:
    - text: Waking in fear is a shock. Take this one step at a time.
      pauseS: 3
    - text: Chest pain, or symptoms that are new or different? Call emergency services now.
      pauseS: 3
    - text: Call too if you’ve fainted or can barely speak. If you’re unsure, make the call.
      pauseS: 3
    - text: Panic can start in the middle of sleep. If this is panic, it will pass.
      pauseS: 4
    - text: It feels bigger in the dark. Panic itself is not dangerous, even at night.
      pauseS: 4
    - text: Stay lying down, or sit up slowly. A soft light is fine too.
      pauseS: 8
    - text: You don’t need to work out why it came.
      pauseS: 6
    - text: You may feel hot, cold or shaky. Let that run its course.
      pauseS: 8
    - text: "Try saying to yourself: “I can let this pass through.”"
      pauseS: 8
    - text: How strong is the fear, from zero to ten? Noticing it is enough.
      pauseS: 10
    - text: Night thoughts can sound very certain. You can look at them by daylight.
      pauseS: 10
    - text: If you like, let one breath drift slowly out.
      pauseS: 8
    - text: The next one comes by itself, small and light.
      pauseS: 10
    - text: Feel where the bed is holding you. Let it take your weight.
      pauseS: 10
    - text: Find the edge of the covers with your fingers. Is it cool or warm?
      pauseS: 10
    - text: Look for one familiar shape in the room.
      pauseS: 10
    - text: Listen for the quietest sound of the night.
      pauseS: 12
    - text: Another wave may come. Let it rise, and let it fall.
      pauseS: 16
    - text: There’s no need to check the clock. Let a little time pass.
      pauseS: 18
    - text: You don’t have to fall asleep. Resting is enough for now.
      pauseS: 15
    - text: If sleep stays away, sit somewhere quiet. Come back when you feel sleepy.
      pauseS: 5
    - text: You can go through this again, or call someone. If anything feels different, get medical help.
      pauseS: 5
    - text: You saw yourself through these minutes. The diary can wait until morning.
      pauseS: 5

- id: public
  title: In public
  summary: Short and discreet, with people around
  steps:
    - text: If you’re driving, pull over safely. On foot, step clear of traffic and edges.
      pauseS: 3
    - text: Chest pain, or symptoms that are new or different? Call emergency services now.
      pauseS: 3
    - text: Call too if you’ve fainted, can barely speak or feel unsure. Anyone nearby can call for you.
      pauseS: 3
    - text: If this is panic, it will pass. It can pass right here.
      pauseS: 4
    - text: Panic usually shows far less than you think.
      pauseS: 5
    - text: You don’t have to hide it or fight it.
      pauseS: 7
    - text: You are free to leave. See if you can stay one more minute.
      pauseS: 7
    - text: Feel your feet inside your shoes. Let the ground take your weight.
      pauseS: 8
    - text: If you like, breathe out slowly and lightly.
      pauseS: 8
    - text: Lift your eyes a little. Find one thing you hadn’t noticed yet.
      pauseS: 10
    - text: The fear may rise again. Let it come and go.
      pauseS: 15
    - text: What did you come here to do? Take the next small step.
      pauseS: 8
    - text: You can repeat this, or ask someone for help.
      pauseS: 5
    - text: Whatever you do next, you gave this time. That’s worth a line in your diary.
      pauseS: 5
