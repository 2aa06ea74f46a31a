- id: arriving
  title: Arriving
  summary: A gentle first meditation, with nothing to get right.
  narrator: Your phone’s voice
  narrated: false
  palette: dawn
  durationS: 180
  audioUrl: media/audio/arriving.m4a
  cues:
    - atS: 6
      text: Welcome. For three minutes, there is nowhere else you need to be.
    - atS: 17
      text: Sit, stand or lie as you like. Your eyes can stay open, and you can stop at any time.
    - atS: 33
      text: If you like, let your gaze wander until it finds something pleasant to rest on.
    - atS: 52
      text: Notice what is holding you up. A chair, a bed, the floor. It does this without your help.
    - atS: 72
      text: "Choose one easy place for your attention: your hands, your feet, or the sound of the water."
    - atS: 87
      text: A short quiet follows. When your mind wanders, come back to that place.
    - atS: 116
      text: Slowing down can stir up unease. That is common. You are free to move or look around.
    - atS: 134
      text: However you feel just now, you don’t need to improve it.
    - atS: 152
      text: You took a pause, and that was the whole practice.
    - atS: 161
      text: Now look around you, and carry on when you’re ready.

- id: sounds-around-you
  title: Sounds around you
  summary: Rest your attention outside your body. A good choice if watching the breath makes you uneasy.
  narrator: Your phone’s voice
  narrated: false
  palette: forest
  durationS: 300
  audioUrl: media/audio/sounds-around-you.m4a
  cues:
    - atS: 6
      text: This is a practice of listening. You don’t need a quiet room, or a quiet mind.
    - atS: 21
      text: Settle in any position, eyes open or closed. You can move or stop whenever you want.
    - atS: 37
      text: You might begin with the sounds in this recording. Something like a stream, and a few long notes.
    - atS: 60
      text: There’s no need to reach for them. Sounds come to you by themselves.
    - atS: 82
      text: Now, if you like, listen to the place you are in. A hum, a creak, the rustle of your clothes.
    - atS: 110
      text: "Your mind will name each sound. See if you can also hear its shape: high or low, steady or passing."
    - atS: 138
      text: Let your hearing travel further. What is the most distant sound? Take a quiet half minute to listen.
    - atS: 178
      text: If thoughts have carried you off, that’s all right. The next sound is your way back.
    - atS: 197
      text: Some sounds are welcome and some are not. Each begins, stays a while, and changes.
    - atS: 217
      text: For another quiet stretch, let near and far be there together.
    - atS: 258
      text: "Listening is there for you anywhere: on a bus, in a queue, awake at night."
    - atS: 276
      text: Move your fingers a little. Look around, and see the place you have been hearing.

- id: counting-breaths
  title: Counting breaths
  summary: "From the Zen tradition: count to ten, lose count, and begin again."
  narrator: Your phone’s voice
  narrated: false
  palette: sea
  durationS: 480
  audioUrl: media/audio/counting-breaths.m4a
  cues:
    - atS: 6
      text: "This practice comes from Zen. It is very simple: you count, you lose count, and you begin again."
    - atS: 23
      text: If it suits you, sit upright on a chair or cushion. You can shift or stop at any time.
    - atS: 41
      text: Let your hands rest in your lap. Your eyes can stay half open, looking softly down.
    - atS: 60
      text: Notice that breathing is already happening. Short or long, even or uneven, it can stay as it is.
    - atS: 80
      text: If the breath is an uneasy place for you, count the waves in this recording instead. That is just as good.
    - atS: 99
      text: As a breath goes out, silently count one. With the next, two. At ten, start again.
    - atS: 114
      text: Try that now, through half a minute of quiet.
    - atS: 150
      text: If you lose count, begin again at one. Nothing has gone wrong.
    - atS: 172
      text: Let the number follow the breath, the way a shadow follows a walker. Quiet again now.
    - atS: 222
      text: Perhaps you never get past three. The moment you notice and return is the heart of the practice.
    - atS: 244
      text: If you feel tense or far away, lift your gaze and feel your feet. Come back only if you want to.
    - atS: 264
      text: Now comes about a minute without words. Just this breath, and this number.
    - atS: 332
      text: Wherever your mind has been, there is no need to scold it. One.
    - atS: 350
      text: Each breath is one you have never met before. Stay with them for another quiet stretch.
    - atS: 408
      text: Now let the numbers go, and simply sit.
    - atS: 437
      text: Busy or still, this was meditation. Beginning again is something you can do at any point in a day.
    - atS: 457
      text: Sway a little, lift your eyes, and look around the room.

- id: walking
  title: Slow walking
  summary: Zen walking for days when sitting still is too much. A few metres of floor are enough.
  narrator: Your phone’s voice
  narrated: false
  palette: meadow
  durationS: 300
  audioUrl: media/audio/walking.m4a
  cues:
    - atS: 6
      text: In Zen, slow walking is a meditation of its own. Find a few metres of clear, level ground, away from traffic.
    - atS: 24
      text: Keep your eyes open, and stop whenever you like. If you’re seated, you can lift and lower your hands instead.
    - atS: 41
      text: Stand for a moment. Feel how your weight is shared between your feet.
    - atS: 57
      text: When you’re ready, begin to walk, a little more slowly than usual.
    - atS: 76
      text: A heel touches down. The sole rolls forward. The other foot grows light.
    - atS: 100
      text: At the end of your path, pause. Turn without hurry, and set off again.
    - atS: 123
      text: A little wobble is normal at this speed. If you feel unsteady, go at your everyday pace.
    - atS: 143
      text: There is nowhere to get to. Walk for half a minute without words.
    - atS: 182
      text: If your mind has run ahead, let it come back to the foot that is moving now.
    - atS: 204
      text: "You might take in more: the air on your hands, the changing light. Another quiet stretch follows."
    - atS: 250
      text: Let your steps come slowly to rest.
    - atS: 263
      text: Any corridor or pavement can be a path like this one, even for three steps.
    - atS: 279
      text: Look around, and choose where you’d like to go next.

- id: kindness
  title: On your own side
  summary: A little warmth for the days when you are hard on yourself.
  narrator: Your phone’s voice
  narrated: false
  palette: ember
  durationS: 360
  audioUrl: media/audio/kindness.m4a
  cues:
    - atS: 6
      text: Living with fear is tiring, and blaming yourself makes it heavier. These minutes are for setting some of that down.
    - atS: 24
      text: Find a comfortable position, eyes open or closed. Leave out anything that doesn’t suit you, or stop at any time.
    - atS: 42
      text: If you like, let one hand hold the other. Or simply listen to the music.
    - atS: 62
      text: Imagine someone who is easy to like. A person or an animal, real or made up.
    - atS: 85
      text: Suppose they have had a hard day. Notice how you would look at them, and how your voice would sound.
    - atS: 110
      text: "You might send them a wish: may you find some ease. May you have what you need."
    - atS: 138
      text: Now see if a little of that warmth can reach you too, like sitting near a fire lit for someone else.
    - atS: 161
      text: "In the quiet that follows, you could try these words: may I be patient with myself."
    - atS: 194
      text: You may feel warmth, or sadness, or nothing much. If it is too much, look around and feel the ground.
    - atS: 216
      text: "Here is another: even when I am afraid, I can be on my own side."
    - atS: 243
      text: "Right now, many other people know this same fear. You might include them: may we all find some ease."
    - atS: 270
      text: Choose the words that fitted best, or find your own. Keep them company for a quiet half minute.
    - atS: 315
      text: You don’t have to believe them yet. Offering them is enough for today.
    - atS: 335
      text: Feel what is beneath you. Look around the room, and find one thing you like.

- id: passing-clouds
  title: Passing clouds
  summary: Watch thoughts come and go without having to answer them.
  narrator: Your phone’s voice
  narrated: false
  palette: mist
  durationS: 360
  audioUrl: media/audio/passing-clouds.m4a
  cues:
    - atS: 6
      text: You don’t need an empty mind for this. Thoughts are what you will be practising with.
    - atS: 21
      text: Settle however you like. Your eyes can stay open, and you can stop at any time.
    - atS: 37
      text: "First, choose a place to come back to: your feet, your hands, or the sound in the background."
    - atS: 62
      text: If you like, imagine sitting on a grassy bank under a wide sky. A vague picture is plenty.
    - atS: 84
      text: Sooner or later, a thought will come. Let it be a cloud, moving at its own speed.
    - atS: 101
      text: Take a quiet half minute, and see what drifts by.
    - atS: 137
      text: You could give each cloud a simple name. Planning. Worrying. Wondering if you’re doing this right.
    - atS: 165
      text: Some clouds are dark and slow, and begin with “what if”. You don’t have to push them along.
    - atS: 191
      text: Now and then you will find yourself inside one. Noticing that puts you back on the grass.
    - atS: 212
      text: If the sky gets too crowded, return to the place you chose, or look around the room.
    - atS: 230
      text: A longer quiet follows now. Let the weather do what it does.
    - atS: 290
      text: Think of the first thought you noticed. It has probably moved on, without being solved.
    - atS: 314
      text: A thought can be loud and still be only a thought. You choose which ones to act on.
    - atS: 336
      text: Let the picture fade. Feel the ground, and look at what is really around you.

- id: room-for-fear
  title: Room for fear
  summary: Practise letting a little unease be there. Best on a steadier day, not during an attack.
  narrator: Your phone’s voice
  narrated: false
  palette: dusk
  durationS: 480
  audioUrl: media/audio/room-for-fear.m4a
  cues:
    - atS: 6
      text: This is a practice of making room for a little unease. You decide how close to go.
    - atS: 22
      text: Any position is fine, and your eyes can stay open. Stopping is always allowed, and it is not a failure.
    - atS: 40
      text: First, find something steady. Your feet on the floor, an object you can see, or the sound of the water.
    - atS: 58
      text: Think of this as your shore. Rest there quietly for a few moments.
    - atS: 88
      text: If you’re willing, notice whether any mild unease is already here. Tight shoulders, perhaps, or restless hands.
    - atS: 106
      text: Choose something small. If there is nothing, there’s no need to search. You can stay on the shore.
    - atS: 128
      text: You might come just to the edge of the feeling. How large is it? Is it still, or does it move?
    - atS: 158
      text: Now return to your shore. Notice that you can go towards a feeling, and come back.
    - atS: 188
      text: "If you want to, visit it again. You could greet it: there you are. You can stay for now."
    - atS: 216
      text: See if anything in you is pushing against it. Perhaps that effort can ease a little.
    - atS: 242
      text: You don’t have to like the feeling. Imagine space around it, the way a bay has room for a wave.
    - atS: 262
      text: Half a minute of quiet follows. If it becomes too much, look around and name what you see.
    - atS: 304
      text: The feeling may have grown, faded or stayed the same. None of these is the wrong result.
    - atS: 326
      text: Notice what else is here as well. Sounds, light, and parts of you that feel quite ordinary.
    - atS: 346
      text: For one more quiet stretch, let all of it be here together.
    - atS: 392
      text: If fear could come along without being in charge, what small thing would you like to do today?
    - atS: 422
      text: Come back to your shore now, and feel the ground beneath you.
    - atS: 440
      text: However near you went, you chose the distance yourself.
    - atS: 456
      text: Stretch if you like. Look around the room, and find three different colours.

- id: towards-sleep
  title: Towards sleep
  summary: Put the day down and rest by a quiet harbour. Sleep can come when it likes.
  narrator: Your phone’s voice
  narrated: false
  palette: night
  durationS: 660
  audioUrl: media/audio/towards-sleep.m4a
  cues:
    - atS: 6
      text: You don’t have to fall asleep during this. Lying here and resting is enough.
    - atS: 21
      text: Put the phone down nearby, and lie however you like. A light can stay on, and your eyes can stay open.
    - atS: 41
      text: Winding down can feel strange at first. You can move, sit up or stop whenever you want.
    - atS: 58
      text: The pauses will slowly grow longer, and at the end there is one soft bell.
    - atS: 76
      text: Whatever is unfinished today can wait outside the door. It will keep until morning.
    - atS: 102
      text: Notice the pillow under your head. It can have the whole weight.
    - atS: 127
      text: If you like, let your forehead be smooth, and your jaw a little loose.
    - atS: 153
      text: Your arms and hands have nothing more to carry today.
    - atS: 180
      text: Your legs have nowhere left to go. Feel the covers resting on them.
    - atS: 210
      text: If some part of you stays watchful, that’s all right. It can rest in its own time.
    - atS: 242
      text: You might picture a small harbour in the evening, on the sheltered side of an island. Or simply listen.
    - atS: 276
      text: The wind is somewhere else tonight. The boats are in, rocking a little on their ropes.
    - atS: 314
      text: A low moon lays a path across the water.
    - atS: 350
      text: When a thought comes, it can tie up beside the other boats. Nothing needs unloading tonight.
    - atS: 396
      text: Along the quay, the windows go dark, one after another.
    - atS: 440
      text: The water comes in, and the water goes out. Nobody has to watch over it. A long quiet follows.
    - atS: 510
      text: If you are still awake, nothing is wrong. This is rest too.
    - atS: 570
      text: If you like, take one slow look around your room. Your pillow, your covers, the night.
    - atS: 615
      text: The words end here. There is nothing more to do. Good night.
