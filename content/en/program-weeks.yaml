- number: 1
  title: Understand panic
  summary: Learn what the alarm does in your body, and why fearing it keeps it ringing.

- number: 2
  title: Notice your patterns
  summary: "Watch with curiosity: when does fear come, what does it predict, and what really happens?"

- number: 3
  title: Practise for the wave
  summary: Rehearse a few simple responses in quiet moments, so that they are familiar when you need them.

- number: 4
  title: Let go of safety habits
  summary: Spot the things you do just in case, and find out what happens without one. Prescribed medicine stays as it is.

- number: 5
  title: Face situations
  summary: Go back to places you have been avoiding, one step at a time. Every attempt counts, however it feels.

- number: 6
  title: Plan for setbacks
  summary: Hard days will come again, and they undo nothing. Decide what you will keep doing, and when to ask for help.
