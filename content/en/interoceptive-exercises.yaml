- id: head-turning
  title: Turning your head
  icon: compass
  sensations: Mild dizziness, a swimming view
  instructions:
    - Sit on a steady chair with both feet on the floor.
    - With your eyes open, turn your head gently from side to side, about once a second.
    - Keep the movement smooth, and turn only as far as is comfortable.
    - Afterwards, look ahead and let the dizziness be there. Do nothing to make it go.
  durationS: 30
  caution: >-
    Ask a doctor first if you have neck problems, vertigo or migraine. Stop at once if you
    have pain, start to wheeze or feel about to faint. For chest pain or fainting, call emergency
    services.

- id: body-tensing
  title: Tensing your body
  icon: hand
  sensations: Trembling, tightness, heavy limbs
  instructions:
    - Sit down and put your phone where you can see it.
    - Make fists, then tense your arms, shoulders, stomach and legs. Firm is enough; it should not hurt.
    - Hold the tension and keep breathing throughout.
    - Afterwards, let go. Allow any shaking or weakness to run its course.
  durationS: 60
  caution: >-
    Ask a doctor first if you are pregnant, have had recent surgery, or have a heart condition,
    high blood pressure, glaucoma, or back or joint pain. Stop at once if you have pain, start
    to wheeze or feel about to faint. For chest pain or fainting, call emergency services.

- id: running-on-the-spot
  title: Running on the spot
  icon: heart-pulse
  sensations: A pounding heart, heat, breathlessness
  instructions:
    - Stand on a clear, non-slip floor and put your phone where you can see it.
    - Run briskly on the spot, lifting your knees and swinging your arms. Fast marching works too.
    - Let your heart speed up. That is the sensation you are here to meet.
    - Afterwards, stay on your feet if you can, and leave your pulse unchecked.
  durationS: 60
  caution: >-
    Ask a doctor first if you are pregnant or have a heart or lung condition, blood pressure
    problems or painful joints. Skip it when you are ill. Stop at once if you have pain, start
    to wheeze or feel about to faint. For chest pain or fainting, call emergency services.

- id: straw-breathing
  title: Straw breathing
  icon: wind
  sensations: Air hunger, a tight chest
  instructions:
    - Sit down with an ordinary drinking straw.
    - Hold it between your lips and gently pinch your nose closed.
    - Breathe in and out through the straw, without holding your breath. You can take it out at any moment.
    - Afterwards, put the straw down and let your breath find its own rhythm.
  durationS: 60
  caution: >-
    Ask a doctor first if you are pregnant or have asthma, another lung condition or a heart
    condition. Skip it when you have a cold. Stop at once if you have pain, start to wheeze
    or feel about to faint. For chest pain or fainting, call emergency services.

- id: spinning
  title: Spinning
  icon: refresh-cw
  sensations: Strong dizziness, mild nausea
  instructions:
    - Clear some space. A stable swivel chair is best; otherwise, stand beside a soft seat, away from stairs and sharp edges.
    - Turn steadily with your eyes open, about once every three seconds.
    - When the time is up, stop and sit. The room may seem to keep moving.
    - Watch the dizziness change by itself. Wait until it has passed before you walk about.
  durationS: 60
  caution: >-
    Ask a doctor first if you are pregnant, are prone to falls or fainting, or have vertigo,
    migraine or epilepsy. Stop at once if you have pain, start to wheeze or feel about to
    faint. For chest pain or fainting, call emergency services.

- id: fast-breathing
  title: Fast breathing
  icon: activity
  sensations: A light head, tingling, a sense of unreality
  instructions:
    - Sit in a chair with a back, and stay seated throughout.
    - Breathe quickly and fully through your mouth, about one breath every two seconds.
    - Expect tingling or a light head. They come from breathing out more carbon dioxide than usual.
    - Afterwards, let your breath settle by itself, without holding or counting it. Get up once your head is clear.
  durationS: 60
  caution: >-
    Never do this in water or while driving. Ask a doctor first if you are pregnant, have
    had a stroke, tend to faint, or have epilepsy, migraine, asthma, or a heart or lung condition.
    Stop at once if you have pain, start to wheeze or feel about to faint. For chest pain
    or fainting, call emergency services.
