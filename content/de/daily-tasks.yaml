- id: first-breathing-round
  kind: breathe
  title: Mach eine Atemrunde
  hint: 2 Min. · am leichtesten in Ruhe
  programWeek: 1

- id: read-false-alarm
  kind: read
  refId: false-alarm
  title: Lerne den Fehlalarm kennen
  hint: Kapitel · was eine Panikattacke ist
  programWeek: 1

- id: first-diary-entry
  kind: diary
  title: Halte deinen Tag fest
  hint: 1 Min. · kurz antippen genügt
  programWeek: 1

- id: read-body-alarm
  kind: read
  refId: body-alarm
  title: Versteh, was dein Körper tut
  hint: Kapitel · woher die Empfindungen kommen
  programWeek: 1

- id: practise-feel-the-ground
  kind: practise
  refId: feel-the-ground
  title: Spür den Boden
  hint: 1 Min. · im Sitzen oder Stehen
  programWeek: 1

- id: read-fear-loop
  kind: read
  refId: fear-loop
  title: Versteh den Kreislauf der Angst
  hint: Kapitel · und wo du aussteigen kannst
  programWeek: 1

- id: meditate-arriving
  kind: meditate
  refId: arriving
  title: Nimm dir Zeit zum Ankommen
  hint: 3 Min. · die Augen dürfen offen bleiben
  programWeek: 1

- id: read-why-me
  kind: read
  refId: why-me
  title: Geh dem „Warum ich?“ nach
  hint: Kapitel · viele Ursachen, keine Schuld
  programWeek: 2

- id: diary-influences
  kind: diary
  title: Notiere, was den Tag geprägt hat
  hint: 1 Min. · Schlaf, Kaffee, Stress, Menschen
  programWeek: 2

- id: practise-name-it
  kind: practise
  refId: name-it
  title: Fass ein Gefühl in Worte
  hint: Unter 2 Min. · jedes Gefühl eignet sich
  programWeek: 2

- id: read-food-and-drink
  kind: read
  refId: food-and-drink
  title: Schau auf Essen und Trinken
  hint: Kapitel · Kaffee, Alkohol, Mahlzeiten
  programWeek: 2

- id: meditate-sounds-around-you
  kind: meditate
  refId: sounds-around-you
  title: Lausche deiner Umgebung
  hint: 5 Min. · es muss nicht still sein
  programWeek: 2

- id: read-learning-afterwards
  kind: read
  refId: learning-afterwards
  title: Lerne aus einer Attacke
  hint: Kapitel · drei hilfreiche Fragen
  programWeek: 2

- id: read-brain
  kind: read
  refId: brain
  title: Wirf einen Blick ins Gehirn
  hint: Kapitel · was die Forschung weiß
  programWeek: 2

- id: read-riding-it-out
  kind: read
  refId: riding-it-out
  title: Lerne, die Welle zuzulassen
  hint: Kapitel · warum weniger Kampf hilft
  programWeek: 3

- id: practise-ride-the-wave
  kind: practise
  refId: ride-the-wave
  title: Übe an einer kleinen Welle
  hint: 3 Min. · leichte Unruhe ist ideal
  programWeek: 3

- id: read-breathing
  kind: read
  refId: breathing
  title: Entdecke das sanfte Atmen
  hint: Kapitel · warum weniger mehr ist
  programWeek: 3

- id: practise-long-exhale
  kind: practise
  refId: long-exhale
  title: Atme etwas länger aus
  hint: 2 Min. · langsamer, aber nicht tiefer
  programWeek: 3

- id: read-thoughts
  kind: read
  refId: thoughts
  title: Erkenne dein „Was, wenn“
  hint: Kapitel · Gedanken sind keine Tatsachen
  programWeek: 3

- id: practise-check-the-thought
  kind: practise
  refId: check-the-thought
  title: Prüfe einen Angstgedanken
  hint: Unter 3 Min. · nimm einen vertrauten
  programWeek: 3

- id: practise-five-senses
  kind: practise
  refId: five-senses
  title: Nutze deine fünf Sinne
  hint: 2 Min. · am besten unterwegs
  programWeek: 3

- id: read-safety-habits
  kind: read
  refId: safety-habits
  title: Erkenne deine Absicherungen
  hint: Kapitel · was „nur zur Sicherheit“ kostet
  programWeek: 4

- id: diary-safety-habit
  kind: diary
  title: Notiere eine Absicherung
  hint: 2 Min. · was soll sie verhindern?
  programWeek: 4

- id: practise-look-outward
  kind: practise
  refId: look-outward
  title: Richte den Blick nach außen
  hint: 2 Min. · ganz ohne Pulsfühlen
  programWeek: 4

- id: read-confrontation
  kind: read
  refId: confrontation
  title: Lerne, eine Angst zu testen
  hint: Kapitel · kleine Schritte, echte Belege
  programWeek: 4

- id: start-fear-ladder
  kind: hierarchy
  title: Bau an deiner Angstleiter
  hint: 3 Min. · was möchtest du wieder tun?
  programWeek: 4

- id: practise-keep-going
  kind: practise
  refId: keep-going
  title: Mach weiter, auch mit Unruhe
  hint: 2 Min. · bei einer Alltagsaufgabe
  programWeek: 4

- id: exposure-without-habit
  kind: exposure
  title: Lass eine Absicherung weg
  hint: Angstleiter · Medikamente ausgenommen
  programWeek: 4

- id: interoceptive-head-turning
  kind: interoceptive
  refId: head-turning
  title: Lass leichten Schwindel zu
  hint: 30 Sek. · Körperübung im Sitzen
  programWeek: 4

- id: read-in-public
  kind: read
  refId: in-public
  title: Mach dir einen Plan für unterwegs
  hint: Kapitel · man sieht weniger, als du denkst
  programWeek: 5

- id: exposure-test-prediction
  kind: exposure
  title: Teste eine Befürchtung
  hint: Angstleiter · fordernd, aber machbar
  programWeek: 5

- id: meditate-room-for-fear
  kind: meditate
  refId: room-for-fear
  title: Gib der Angst etwas Raum
  hint: 8 Min. · du bestimmst den Abstand
  programWeek: 5

- id: exposure-repeat-step
  kind: exposure
  title: Wiederhole dieselbe Stufe
  hint: Angstleiter · war es wirklich nur Glück?
  programWeek: 5

- id: practise-kind-words
  kind: practise
  refId: kind-words
  title: Sag dir etwas Freundliches
  hint: Unter 2 Min. · du leistest gerade viel
  programWeek: 5

- id: exposure-vary-step
  kind: exposure
  title: Probier es an einem neuen Ort
  hint: Angstleiter · oder zu einer anderen Zeit
  programWeek: 5

- id: diary-surprise
  kind: diary
  title: Notiere, was dich überrascht hat
  hint: 2 Min. · Befürchtung und Wirklichkeit
  programWeek: 5

- id: interoceptive-body-tensing
  kind: interoceptive
  refId: body-tensing
  title: Lass das Zittern zu
  hint: 1 Min. · Körperübung im Sitzen
  programWeek: 5

- id: read-sleep-and-exercise
  kind: read
  refId: sleep-and-exercise
  title: Gib deinen Tagen Halt
  hint: Kapitel · Schlaf und Bewegung
  programWeek: 6

- id: exposure-next-step
  kind: exposure
  title: Steig eine Stufe höher
  hint: Angstleiter · der Versuch zählt
  programWeek: 6

- id: read-night-panic
  kind: read
  refId: night-panic
  title: Plane für schwere Nächte
  hint: Kapitel · am besten bei Tageslicht
  programWeek: 6

- id: meditate-kindness
  kind: meditate
  refId: kindness
  title: Übe Nachsicht für schwere Tage
  hint: 6 Min. · ein Rückschlag ist kein Scheitern
  programWeek: 6

- id: read-getting-help
  kind: read
  refId: getting-help
  title: Finde heraus, wo es Hilfe gibt
  hint: Kapitel · wen du fragen kannst und wann
  programWeek: 6

- id: add-next-goal
  kind: hierarchy
  title: Wähle dein nächstes Ziel
  hint: Angstleiter · für den kommenden Monat
  programWeek: 6

- id: diary-setback-plan
  kind: diary
  title: Schreib eine Notiz für schwere Tage
  hint: 5 Min. · woran willst du dich erinnern?
  programWeek: 6

- id: interoceptive-running
  kind: interoceptive
  refId: running-on-the-spot
  title: Lass dein Herz schneller schlagen
  hint: 1 Min. · Körperübung im Stehen
  programWeek: 6

- id: everyday-breathing
  kind: breathe
  title: Atme langsam und sanft
  hint: 2 Min. · damit es vertraut bleibt

- id: everyday-exposure
  kind: exposure
  title: Tu, was du lieber meiden würdest
  hint: Angstleiter · so bleibst du in Übung

- id: meditate-counting-breaths
  kind: meditate
  refId: counting-breaths
  title: Zähl deine Atemzüge
  hint: 8 Min. · Verzählen gehört dazu

- id: everyday-diary
  kind: diary
  title: Schau im Tagebuch vorbei
  hint: 1 Min. · auch gute Tage gehören hinein

- id: read-alternative-medicine
  kind: read
  refId: alternative-medicine
  title: Wäge pflanzliche Mittel ab
  hint: Kapitel · Belege und Risiken

- id: meditate-walking
  kind: meditate
  refId: walking
  title: Geh einmal ohne Ziel
  hint: 5 Min. · ein paar Meter genügen

- id: practise-loosen-up
  kind: practise
  refId: loosen-up
  title: Lass einmal locker
  hint: Unter 2 Min. · vom Kiefer bis zu den Knien

- id: meditate-passing-clouds
  kind: meditate
  refId: passing-clouds
  title: Lass Gedanken vorüberziehen
  hint: 6 Min. · es gibt nichts zu lösen
