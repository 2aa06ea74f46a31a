- number: 1
  title: Panik verstehen
  summary: Erfahre, was der Alarm in deinem Körper auslöst und warum die Angst davor ihn am Laufen hält.

- number: 2
  title: Muster erkennen
  summary: "Schau neugierig hin: Wann kommt die Angst, was sagt sie voraus, und was passiert wirklich?"

- number: 3
  title: Für die Welle üben
  summary: Übe in ruhigen Momenten ein paar einfache Schritte, damit sie dir vertraut sind, wenn du sie brauchst.

- number: 4
  title: Absicherungen loslassen
  summary: Entdecke, was du nur zur Sicherheit tust, und probier aus, wie es ohne geht. Verordnete Medikamente bleiben, wie sie sind.

- number: 5
  title: Situationen angehen
  summary: Kehr Schritt für Schritt an Orte zurück, die du gemieden hast. Jeder Versuch zählt, egal wie er sich anfühlt.

- number: 6
  title: Für Rückschläge planen
  summary: Schwere Tage kommen wieder, und sie machen nichts zunichte. Leg fest, was du beibehältst und wann du dir Hilfe holst.
