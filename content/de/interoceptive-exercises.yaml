- id: head-turning
  title: Kopf drehen
  icon: compass
  sensations: Leichter Schwindel, verschwommene Sicht
  instructions:
    - Setz dich auf einen stabilen Stuhl, beide Füße am Boden.
    - Dreh den Kopf mit offenen Augen sanft hin und her, etwa einmal pro Sekunde.
    - Beweg dich fließend und nur so weit, wie es angenehm ist.
    - Schau danach geradeaus und lass den Schwindel da sein. Tu nichts, um ihn loszuwerden.
  durationS: 30
  caution: >-
    Hol bei Nackenbeschwerden, Schwindelerkrankungen oder Migräne vorher ärztlichen Rat ein.
    Brich sofort ab bei Schmerzen, pfeifendem Atem oder wenn dir schwarz vor Augen wird. Wähle
    bei Brustschmerzen oder Ohnmacht den Notruf.

- id: body-tensing
  title: Körper anspannen
  icon: hand
  sensations: Zittern, Enge, schwere Glieder
  instructions:
    - Setz dich und leg das Handy in Sichtweite.
    - Ball die Fäuste und spann Arme, Schultern, Bauch und Beine an. Fest genügt, es soll nicht wehtun.
    - Halte die Spannung und atme die ganze Zeit weiter.
    - Lass danach los. Zittern oder Schwäche dürfen von selbst ausklingen.
  durationS: 60
  caution: >-
    Hol vorher ärztlichen Rat ein bei Schwangerschaft, Herzerkrankungen, Bluthochdruck, grünem
    Star, Rücken- oder Gelenkschmerzen und nach einer Operation. Brich sofort ab bei Schmerzen,
    pfeifendem Atem oder wenn dir schwarz vor Augen wird. Wähle bei Brustschmerzen oder Ohnmacht
    den Notruf.

- id: running-on-the-spot
  title: Auf der Stelle laufen
  icon: heart-pulse
  sensations: Herzklopfen, Hitze, Kurzatmigkeit
  instructions:
    - Stell dich auf eine freie, rutschfeste Fläche und leg das Handy in Sichtweite.
    - Lauf zügig auf der Stelle, zieh die Knie hoch und nimm die Arme mit. Schnelles Marschieren geht auch.
    - Lass dein Herz schneller schlagen. Genau diese Empfindung willst du kennenlernen.
    - Bleib danach möglichst auf den Beinen und verzichte darauf, den Puls zu messen.
  durationS: 60
  caution: >-
    Hol vorher ärztlichen Rat ein bei Schwangerschaft, Herz- oder Lungenerkrankungen, Blutdruck-
    oder Gelenkproblemen. Übe nicht, wenn du krank bist. Brich sofort ab bei Schmerzen, pfeifendem
    Atem oder wenn dir schwarz vor Augen wird. Wähle bei Brustschmerzen oder Ohnmacht den
    Notruf.

- id: straw-breathing
  title: Strohhalm-Atmung
  icon: wind
  sensations: Lufthunger, Engegefühl in der Brust
  instructions:
    - Setz dich hin und nimm einen gewöhnlichen Strohhalm zur Hand.
    - Nimm ihn zwischen die Lippen und halte dir sanft die Nase zu.
    - Atme durch den Halm ein und aus, ohne die Luft anzuhalten. Du kannst ihn jederzeit herausnehmen.
    - Leg den Halm danach weg und lass den Atem seinen Rhythmus selbst finden.
  durationS: 60
  caution: >-
    Hol vorher ärztlichen Rat ein bei Schwangerschaft, Asthma und anderen Lungen- oder Herzerkrankungen.
    Übe nicht, wenn du erkältet bist. Brich sofort ab bei Schmerzen, pfeifendem Atem oder
    wenn dir schwarz vor Augen wird. Wähle bei Brustschmerzen oder Ohnmacht den Notruf.

- id: spinning
  title: Im Kreis drehen
  icon: refresh-cw
  sensations: Starker Schwindel, leichte Übelkeit
  instructions:
    - Schaff dir Platz. Am besten eignet sich ein stabiler Drehstuhl. Sonst stell dich neben ein Sofa, fern von Treppen und Kanten.
    - Dreh dich gleichmäßig und mit offenen Augen, etwa eine Runde in drei Sekunden.
    - Halte an, wenn die Zeit um ist, und setz dich oder bleib sitzen. Der Raum scheint sich vielleicht weiterzudrehen.
    - Beobachte, wie sich der Schwindel von selbst verändert. Geh erst wieder umher, wenn er vorbei ist.
  durationS: 60
  caution: >-
    Hol vorher ärztlichen Rat ein bei Schwangerschaft, Schwindelerkrankungen, Migräne, Epilepsie
    oder wenn du zu Stürzen oder Ohnmacht neigst. Brich sofort ab bei Schmerzen, pfeifendem
    Atem oder wenn dir schwarz vor Augen wird. Wähle bei Brustschmerzen oder Ohnmacht den
    Notruf.

- id: fast-breathing
  title: Schnell atmen
  icon: activity
  sensations: Benommenheit, Kribbeln, Unwirklichkeitsgefühl
  instructions:
    - Setz dich auf einen Stuhl mit Lehne und bleib die ganze Zeit sitzen.
    - Atme schnell und kräftig durch den Mund, etwa alle zwei Sekunden ein Atemzug.
    - Rechne mit Kribbeln oder Benommenheit. Beides entsteht, weil du mehr Kohlendioxid abatmest als sonst.
    - Lass den Atem danach von selbst zur Ruhe kommen, ohne ihn anzuhalten oder zu zählen. Steh erst mit klarem Kopf wieder auf.
  durationS: 60
  caution: >-
    Übe nie im Wasser oder am Steuer. Hol vorher ärztlichen Rat ein bei Schwangerschaft, Epilepsie,
    Migräne, Asthma, Herz- oder Lungenerkrankungen, Ohnmachtsneigung und nach einem Schlaganfall.
    Brich sofort ab bei Schmerzen, pfeifendem Atem oder wenn dir schwarz vor Augen wird. Wähle
    bei Brustschmerzen oder Ohnmacht den Notruf.
