- id: main
  title: Begleitung
  summary: Ein kleiner Schritt nach dem anderen
  steps:
    - text: Ein kleiner Schritt nach dem anderen. Falls du am Steuer sitzt, halte zuerst sicher an.
      pauseS: 3
    - text: Brustschmerzen, neue oder ungewohnte Beschwerden? Dann wähle jetzt den Notruf.
      pauseS: 3
    - text: Ruf auch an, wenn du ohnmächtig warst oder kaum sprechen kannst. Im Zweifel immer anrufen.
      pauseS: 3
    - text: Wenn es Panik ist, geht sie vorbei.
      pauseS: 4
    - text: Sie kann sich furchtbar anfühlen. Panik selbst ist nicht gefährlich.
      pauseS: 4
    - text: Panik ist ein sehr lauter Alarm deines Körpers. Er klingt von selbst wieder ab.
      pauseS: 4
    - text: Du musst nicht dagegen kämpfen. Lass die Welle durch dich hindurchziehen.
      pauseS: 6
    - text: Wenn es geht, bleib erst einmal, wo du bist.
      pauseS: 6
    - text: Vielleicht rast dein Herz, vielleicht zitterst du. Du musst das nicht abstellen.
      pauseS: 7
    - text: "Sag dir, wenn du magst: „Die Angst darf da sein.“"
      pauseS: 8
    - text: Denk an ein kleines Boot auf einer Welle. Es hebt sich und senkt sich wieder.
      pauseS: 7
    - text: Versuch jetzt, der Angst ein wenig zuzusehen.
      pauseS: 8
    - text: Wie stark ist sie, von null bis zehn? Jede Zahl ist in Ordnung.
      pauseS: 9
    - text: Vielleicht ruft dein Kopf „Was, wenn“. Du musst ihm nicht antworten.
      pauseS: 10
    - text: Angst bleibt nie ganz gleich. Beobachte, wie sie steigt und sinkt.
      pauseS: 11
    - text: Wenn du magst, atme langsam aus. So sanft, als würdest du auf heißen Tee pusten.
      pauseS: 7
    - text: Der nächste Atemzug kommt von allein. Kleine Atemzüge genügen völlig.
      pauseS: 7
    - text: Und wieder aus, langsam und sanft.
      pauseS: 9
    - text: Wenn dich das anstrengt, lass den Atem einfach laufen.
      pauseS: 6
    - text: Spür jetzt, was dich trägt. Gib dein Gewicht daran ab.
      pauseS: 8
    - text: Schau dich langsam um. Lass den Blick auf einem Gegenstand ruhen.
      pauseS: 10
    - text: Welche Farbe hat er? Wie würde er sich anfühlen?
      pauseS: 8
    - text: Was hast du gemacht, bevor es losging?
      pauseS: 8
    - text: Mach mit einem winzigen Teil davon weiter. Die Angst darf mitkommen.
      pauseS: 11
    - text: Vielleicht kommt noch eine Welle. Lass auch ihr Zeit.
      pauseS: 15
    - text: Lass sie steigen, und lass sie sinken.
      pauseS: 15
    - text: Spür wieder den Boden. Nimm wahr, was um dich herum ist.
      pauseS: 15
    - text: Du musst hier nichts leisten. Lass noch ein wenig Zeit vergehen.
      pauseS: 18
    - text: Du hast diese Minuten durchgestanden. Das warst du selbst.
      pauseS: 5
    - text: "Auch wenn noch Angst da ist: Du hast nichts falsch gemacht. Manche Wellen brauchen länger."
      pauseS: 5
    - text: Du kannst neu beginnen oder jemanden anrufen. Ist etwas anders als sonst, hol ärztliche Hilfe.
      pauseS: 5
    - text: Später kannst du es im Tagebuch festhalten. Geh jetzt behutsam mit dir um.
      pauseS: 5

- id: night
  title: Nachts
  summary: Wenn dich die Angst aus dem Schlaf reißt
  steps:
    - text: Mit Angst aufzuwachen ist ein Schreck. Jetzt kommt eins nach dem anderen.
      pauseS: 3
    - text: Brustschmerzen, neue oder ungewohnte Beschwerden? Dann wähle jetzt den Notruf.
      pauseS: 3
    - text: Ruf auch an, wenn du ohnmächtig warst oder kaum sprechen kannst. Im Zweifel immer anrufen.
      pauseS: 3
    - text: Panik kann mitten im Schlaf beginnen. Wenn es Panik ist, geht sie vorbei.
      pauseS: 4
    - text: Im Dunkeln wirkt sie größer. Panik selbst ist auch nachts nicht gefährlich.
      pauseS: 4
    - text: Bleib liegen oder setz dich langsam auf. Auch ein sanftes Licht ist in Ordnung.
      pauseS: 8
    - text: Du musst jetzt nicht herausfinden, warum die Angst kam.
      pauseS: 6
    - text: Vielleicht schwitzt, frierst oder zitterst du. Lass deinem Körper seine Zeit.
      pauseS: 8
    - text: "Sag dir, wenn du magst: „Ich lasse das vorüberziehen.“"
      pauseS: 8
    - text: Wie stark ist die Angst, von null bis zehn? Es genügt, das zu bemerken.
      pauseS: 10
    - text: Nachts klingen Gedanken sehr überzeugend. Du kannst sie dir bei Tageslicht ansehen.
      pauseS: 10
    - text: Wenn du magst, lass die Luft langsam ausströmen.
      pauseS: 8
    - text: Der nächste Atemzug kommt von allein, klein und sanft.
      pauseS: 10
    - text: Spür, wo das Bett dich trägt. Gib dein Gewicht daran ab.
      pauseS: 10
    - text: Taste nach dem Rand der Decke. Ist er kühl oder warm?
      pauseS: 10
    - text: Such im Zimmer nach einem vertrauten Umriss.
      pauseS: 10
    - text: Lausche auf das leiseste Geräusch der Nacht.
      pauseS: 12
    - text: Vielleicht kommt noch eine Welle. Lass sie steigen und wieder sinken.
      pauseS: 16
    - text: Die Uhrzeit ist jetzt nicht wichtig. Lass ein wenig Zeit vergehen.
      pauseS: 18
    - text: Du musst nicht einschlafen. Ausruhen genügt fürs Erste.
      pauseS: 15
    - text: Bleibt der Schlaf aus, setz dich woanders hin. Komm zurück, wenn du müde wirst.
      pauseS: 5
    - text: Du kannst neu beginnen oder jemanden anrufen. Ist etwas anders als sonst, hol ärztliche Hilfe.
      pauseS: 5
    - text: Du hast diese Minuten selbst durchgestanden. Das Tagebuch kann bis morgen warten.
      pauseS: 5

- id: public
  title: Unterwegs
  summary: Kurz und unauffällig, mitten unter Menschen
  steps:
    - text: Falls du am Steuer sitzt, halte sicher an. Zu Fuß bleib weg von Straße und Gleisen.
      pauseS: 3
    - text: Brustschmerzen, neue oder ungewohnte Beschwerden? Dann wähle jetzt den Notruf.
      pauseS: 3
    - text: Auch bei Ohnmacht, wenn du kaum sprechen kannst, und im Zweifel. Andere können für dich anrufen.
      pauseS: 3
    - text: Wenn es Panik ist, geht sie vorbei. Auch hier, wo du gerade bist.
      pauseS: 4
    - text: Von außen sieht man meist viel weniger, als du spürst.
      pauseS: 5
    - text: Du musst sie weder verstecken noch bekämpfen.
      pauseS: 7
    - text: Du darfst jederzeit gehen. Vielleicht kannst du noch eine Minute bleiben.
      pauseS: 7
    - text: Spür deine Füße in den Schuhen. Lass dich vom Boden tragen.
      pauseS: 8
    - text: Wenn du magst, atme langsam und sanft aus.
      pauseS: 8
    - text: Heb den Blick ein wenig. Such etwas, das dir noch nicht aufgefallen ist.
      pauseS: 10
    - text: Vielleicht steigt die Angst noch einmal. Lass sie kommen und gehen.
      pauseS: 15
    - text: Was hattest du hier vor? Mach den nächsten kleinen Schritt.
      pauseS: 8
    - text: Du kannst neu beginnen oder jemanden um Hilfe bitten.
      pauseS: 5
    - text: "Wie es auch weitergeht: Du hast dir Zeit gegeben. Das ist eine Zeile im Tagebuch wert."
      pauseS: 5
