- id: five-senses
  title: Fünf Sinne
  summary: Finde Sinn für Sinn zurück an den Ort, an dem du bist.
  icon: eye
  steps:
    - text: Halte kurz inne. Die Angst darf bleiben, während du dich umschaust.
      seconds: 10
    - text: "Nenne fünf Dinge, die du siehst, jedes mit einem Detail: die blaue Tasse, die zerkratzte Tür."
      seconds: 30
    - text: Berühre vier Dinge. Sind sie rau oder glatt, warm oder kühl?
      seconds: 25
    - text: Achte auf drei Geräusche, nah oder fern.
      seconds: 20
    - text: Finde zwei Gerüche. Dein Ärmel und die Luft genügen.
      seconds: 15
    - text: Nimm einen Geschmack wahr, und sei er noch so schwach.
      seconds: 10
    - text: Nimm alles zusammen wahr. Was möchtest du als Nächstes tun?
      seconds: 10
  practiceAdvice: >-
    Übe einmal am Tag in einem ganz normalen Moment, jedes Mal woanders. Lass dir Zeit und
    schau wirklich hin: Ein Ding genau zu sehen bringt mehr, als fünf abzuhaken. Liegt dir
    ein Sinn nicht, lass ihn aus. Es geht darum zu merken, dass es hier mehr gibt als die
    Angst. Die Übung zählt also auch, wenn die Angst bleibt.

- id: feel-the-ground
  title: Den Boden spüren
  summary: Eine Minute Halt, wenn alles schwankt oder unwirklich scheint.
  icon: footprints
  steps:
    - text: Stell beide Füße flach auf den Boden, im Sitzen oder im Stehen.
      seconds: 10
    - text: Drück erst die Fersen sanft nach unten, dann die Zehen. Spür den Widerstand.
      seconds: 15
    - text: Verlagere dein Gewicht ein wenig nach links, dann nach rechts.
      seconds: 10
    - text: Komm zur Mitte zurück und lass den Druck los. Das Tragen übernimmt der Boden.
      seconds: 15
    - text: Heb den Blick. Sag dir, wo du bist und welcher Tag heute ist.
      seconds: 10
  practiceAdvice: >-
    Übe, während du auf das Teewasser oder den Bus wartest. Die Knie bleiben locker, die Augen
    offen. Wenn du merkst, dass du die Beine versteifst oder dich festklammerst, gib ein wenig
    nach und schau, was passiert. Spürst du deine Füße schlecht, nimm den Rücken an der Lehne
    oder die Hände auf dem Tisch.

- id: ride-the-wave
  title: Mit der Welle gehen
  summary: Lass die Angst steigen und wieder sinken, ohne zu kämpfen.
  icon: waves
  steps:
    - text: "Sag dir: „Da kommt eine Welle. Ich muss sie nicht aufhalten.“"
      seconds: 15
    - text: Wie hoch ist sie gerade, von 0 bis 10?
      seconds: 15
    - text: Spür, wo du dich dagegenstemmst. Gib dort ein kleines bisschen nach.
      seconds: 25
    - text: Stell dir ein Boot in der Dünung vor. Es hebt sich mit dem Wasser, ganz ohne Mühe.
      seconds: 30
    - text: Taucht ein „Was, wenn“ auf, lass es unbeantwortet und schau weiter zu.
      seconds: 30
    - text: Lass Zeit vergehen. Mehr ist nicht zu tun.
      seconds: 35
    - text: "Wie hoch ist die Welle jetzt? Höher, niedriger oder gleich: Alles ist in Ordnung."
      seconds: 15
    - text: Du bist dabeigeblieben. Wende dich wieder deinem Tag zu, in deinem Tempo.
      seconds: 15
  practiceAdvice: >-
    Lerne an kleinen Wellen: Ungeduld in der Schlange, Aufregung vor einem Anruf. Die häufigste
    Falle ist, die Angst nur zuzulassen, damit sie verschwindet, und ständig nachzusehen,
    ob es schon wirkt. Wenn dir das auffällt, kehr zum Zuschauen zurück. Gut geübt hast du,
    wenn du etwas weniger gekämpft hast, egal bei welcher Zahl.
  caution: Die Übung ist für Panik gedacht, die du kennst. Wähle bei Brustschmerzen, Ohnmacht, neuen oder ungewohnten Beschwerden den Notruf.

- id: long-exhale
  title: Länger ausatmen
  summary: Langsam und sanft atmen, wenn du nach Luft schnappen möchtest.
  icon: wind
  steps:
    - text: Lass die Schultern sinken. Der Atem darf erst einmal bleiben, wie er ist.
      seconds: 10
    - text: Atme durch die lockeren Lippen aus, als würdest du sacht auf heiße Suppe pusten.
      seconds: 15
    - text: Lass einen kleinen, leisen Atemzug durch die Nase einströmen.
      seconds: 15
    - text: "Zähl mit: auf drei ein, auf vier aus. Ohne die Luft anzuhalten."
      seconds: 30
    - text: "Wenn es leichtfällt: auf vier ein, auf sechs aus. Langsamer, aber nicht tiefer."
      seconds: 40
    - text: Hör auf zu zählen. Dein Atem macht von allein weiter.
      seconds: 10
  practiceAdvice: >-
    Übe ein- bis zweimal am Tag, wenn du einigermaßen ruhig bist. Es kann ein paar Tage dauern,
    bis es sich natürlich anfühlt. Atme so leise, dass man es neben dir nicht hören würde,
    denn große Atemzüge können Kribbeln und Schwindel verstärken. Die Übung soll dir helfen,
    in der Situation zu bleiben. Panik geht auch ohne besondere Atemtechnik vorbei.
  caution: >-
    Wird dir schwindlig oder die Luft knapp, kehr zu deinem eigenen Rhythmus zurück. Wähle
    den Notruf bei pfeifendem Atem, blauen Lippen oder wenn dir die Luft zum Sprechen fehlt.

- id: name-it
  title: Beim Namen nennen
  summary: Finde schlichte Worte für das, was passiert, und gewinne etwas Abstand.
  icon: tag
  steps:
    - text: "Benenne das Gefühl, still oder laut: „Das ist Angst.“"
      seconds: 15
    - text: "Benenne eine Empfindung, ganz sachlich: „Warmes Gesicht.“ „Kribbelnde Hände.“"
      seconds: 15
    - text: "Benenne den Gedanken. Beginne mit: „Ich habe den Gedanken, dass …“"
      seconds: 20
    - text: "Benenne den Drang: weggehen, nachprüfen, festhalten. Du kannst ihn bemerken, ohne ihm zu folgen."
      seconds: 20
    - text: "Benenne jetzt deine Entscheidung: „Ich habe Angst, und ich werde jetzt …“"
      seconds: 20
  practiceAdvice: >-
    Übe mit alltäglichen Gefühlen, auch mit angenehmen. Wähle Worte, die beschreiben, statt
    vorherzusagen: „Schneller Herzschlag“ ist eine Beschreibung, „Gleich passiert etwas Schlimmes“
    eine Vorhersage. Benenne alles einmal, in freundlichem Ton, und geh dann weiter. Du brauchst
    deinen Körper nicht nach mehr abzusuchen.

- id: check-the-thought
  title: Den Gedanken prüfen
  summary: Vergleiche eine Befürchtung mit dem, was du wirklich erlebt hast.
  icon: brain
  steps:
    - text: Was genau sagt die Angst voraus? Fass es in einen Satz.
      seconds: 25
    - text: Wie wahrscheinlich fühlt sich das an, von 0 bis 100?
      seconds: 15
    - text: Hat die Angst das schon einmal behauptet? Was ist damals tatsächlich passiert?
      seconds: 30
    - text: Was könnte noch eine Rolle spielen? Denk an Stress, Kaffee, Hitze oder eine kurze Nacht.
      seconds: 30
    - text: "Finde einen faireren Satz, den du glauben kannst. Etwa: „Ich kenne das, und es ging vorbei.“"
      seconds: 30
    - text: Lass es damit gut sein. Was würdest du jetzt tun, wenn dieser Satz stimmt?
      seconds: 20
  practiceAdvice: >-
    Fang auf Papier an, mit etwas Abstand zu einer Attacke, wenn das Denken leichter fällt.
    Werde konkret: „Ich kippe in dieser Schlange um“ lässt sich prüfen, „Es wird schrecklich“
    nicht. Such eine faire Antwort, keine schöngefärbte. Geh die Fragen nur einmal durch,
    sonst wird aus dem Prüfen wieder Grübeln.
  caution: Keine dieser Fragen kann einen Notfall ausschließen. Wähle bei Brustschmerzen, Ohnmacht, neuen oder ungewohnten Beschwerden den Notruf.

- id: loosen-up
  title: Locker lassen
  summary: Löse die Anspannung, vom Kiefer bis zu den Knien.
  icon: feather
  steps:
    - text: Löse die Zähne voneinander und lass die Zunge locker liegen.
      seconds: 15
    - text: Kreise einmal mit den Schultern und lass sie dann hängen.
      seconds: 15
    - text: Öffne die Finger. Halte dein Handy etwas weniger fest.
      seconds: 15
    - text: Falls du den Bauch einziehst, lass ihn los.
      seconds: 15
    - text: Gib in den Knien etwas nach. Wenn die Beine zittern wollen, dürfen sie das.
      seconds: 15
    - text: Etwas Spannung wird bleiben. Sie darf mitkommen, wenn du weitermachst.
      seconds: 15
  practiceAdvice: >-
    Verbinde die Übung mit etwas Alltäglichem, etwa dem Hinsetzen am Schreibtisch. Du musst
    vorher nichts anspannen und hinterher nicht entspannt sein. Du findest heraus, was passiert,
    wenn du dich nicht mehr so fest zusammenreißt. Probier es später an einem Ort, an dem
    dir mulmig wird.
  caution: Loslassen kann die Angst bei manchen kurz verstärken. Lass die Augen offen und verzichte auf Bewegungen, die wehtun.

- id: cool-wrists
  title: Kühle Handgelenke
  summary: Ein klarer, einfacher Reiz, wenn dir heiß ist oder alles weit weg scheint.
  icon: droplets
  steps:
    - text: Lass kühles Wasser laufen oder feuchte ein Tuch an.
      seconds: 15
    - text: Kühle die Innenseite eines Handgelenks. Atme dabei normal weiter.
      seconds: 20
    - text: Wechsle die Seite. Wo genau beginnt die Kühle, wo hört sie auf?
      seconds: 20
    - text: Trockne die Hände langsam ab und spür, wie die Wärme zurückkommt.
      seconds: 20
    - text: Schau dich um und kehr zu dem zurück, was du gerade getan hast.
      seconds: 15
  practiceAdvice: >-
    Übe, wenn du dir ohnehin die Hände wäschst. Kühl genügt: Es geht um Aufmerksamkeit, nicht
    um einen Schock. Wenn du überall nach einem Wasserhahn Ausschau hältst oder nicht mehr
    ohne Wasser aus dem Haus gehst, ist daraus ein Sicherheitsverhalten geworden. Lass die
    Übung dann ab und zu weg und schau, wie du zurechtkommst.
  caution: >-
    Nur die Handgelenke: kein Eis, nicht das Gesicht eintauchen, nicht die Luft anhalten.
    Verzichte darauf, wenn Kälte bei dir Ausschlag oder schmerzende Finger auslöst. Hol bei
    einer Herzerkrankung vorher ärztlichen Rat ein.

- id: look-outward
  title: Nach außen schauen
  summary: Richte den Scheinwerfer vom Körper auf die Welt um dich herum.
  icon: compass
  steps:
    - text: Achte darauf, wie viel deiner Aufmerksamkeit gerade beim Körper ist.
      seconds: 10
    - text: Wähle etwas in deiner Nähe. Beschreibe es so, dass jemand es zeichnen könnte.
      seconds: 30
    - text: Such dir etwas, das möglichst weit weg ist. Fahr seinen Umriss mit den Augen nach.
      seconds: 25
    - text: Such dir eine Farbe aus. Wo überall kannst du sie entdecken?
      seconds: 25
    - text: Rutscht die Aufmerksamkeit nach innen, ist das normal. Führ sie wieder hinaus, diesmal zu einem Geräusch.
      seconds: 20
    - text: Lass den Blick weit werden und sei wieder bei dem, was gerade geschieht.
      seconds: 10
  practiceAdvice: >-
    Übe beim Spazieren, im Bus oder im Gespräch. Deine Aufmerksamkeit wird immer wieder zum
    Körper wandern, und jedes Zurückholen ist genau das Training. Du versteckst dich dabei
    nicht vor den Empfindungen. Sie dürfen im Hintergrund weiterlaufen wie ein Radio im Nebenzimmer.

- id: kind-words
  title: Freundliche Worte
  summary: Sprich mit dir wie mit einem lieben Menschen, der Angst hat.
  icon: hand-heart
  steps:
    - text: Wenn es dir angenehm ist, leg eine Hand auf den anderen Arm.
      seconds: 15
    - text: "Gesteh dir zu, wie es ist: „Das ist gerade wirklich schwer.“"
      seconds: 15
    - text: "Erinnere dich: „Viele Menschen kennen dieses Gefühl. Es ist keine Schwäche.“"
      seconds: 15
    - text: Was würdest du einem lieben Menschen sagen, dem es so geht?
      seconds: 20
    - text: Sag dir diese Worte selbst, langsam und im selben Tonfall.
      seconds: 25
  practiceAdvice: >-
    Such dir deinen Satz an einem guten Tag und probier ihn zuerst bei kleinen Missgeschicken
    aus. Er sollte nach dir klingen, und du solltest ihn glauben können. „Ich tue, was ich
    kann“ trägt weiter als „Alles ist gut“. Wenn dir Freundlichkeit anfangs fremd vorkommt,
    sei erst einmal fair zu dir.

- id: keep-going
  title: Weitermachen
  summary: Mach den nächsten kleinen Schritt und nimm die Angst mit.
  icon: route
  steps:
    - text: Nimm den Drang zu flüchten wahr. Darüber kannst du in zwei Minuten entscheiden.
      seconds: 15
    - text: Was hast du gerade getan, als die Angst kam?
      seconds: 15
    - text: "Wähle den kleinsten nächsten Schritt: ein Teil in den Korb, eine Zeile der E-Mail."
      seconds: 15
    - text: Mach ihn jetzt, ohne Eile. Zittrig zählt auch.
      seconds: 30
    - text: Jetzt der Schritt danach.
      seconds: 30
    - text: Sieh dir an, was du gerade trotz der Angst geschafft hast. Kannst du noch etwas bleiben?
      seconds: 15
  practiceAdvice: >-
    Fang bei leichter Unruhe und mit einer einfachen Tätigkeit an, etwa dem Abwasch. Bleib
    bei deinem normalen Tempo oder etwas darunter, denn auch Hetzen ist eine Art Flucht. Miss
    den Versuch daran, was du getan hast, nicht daran, wie es sich angefühlt hat. Wenn du
    doch gehst, kehr zurück, sobald du kannst, und sei es für eine Minute.
  caution: >-
    Am Steuer, an Maschinen oder auf einer Leiter gilt: erst sicher unterbrechen. Wähle bei
    Brustschmerzen, Ohnmacht, neuen oder ungewohnten Beschwerden den Notruf.

- id: slow-walk
  title: Langsam gehen
  summary: Gib der Unruhe Auslauf, ohne davonzulaufen.
  icon: leaf
  steps:
    - text: Such dir eine kurze, freie Strecke. Ein Flur reicht völlig.
      seconds: 15
    - text: Geh los, so schnell oder langsam, wie dein Körper gerade will.
      seconds: 25
    - text: Werde langsamer, bis du schlenderst. Lass die Arme schwingen.
      seconds: 35
    - text: Spür, wie jeder Fuß aufsetzt, abrollt und sich hebt. Links, dann rechts.
      seconds: 45
    - text: Geh weiter und schau dich um. Woran kommst du vorbei?
      seconds: 40
    - text: Geh zum Ausgangspunkt zurück und mach dort weiter, wo du aufgehört hast.
      seconds: 20
  practiceAdvice: >-
    Übe auf einem Weg, den du ohnehin gehst. Lies jeden Schritt, nimm dann das Handy herunter
    und schau nach vorn. Hör immer dort auf, wo du angefangen hast: Das Zurückkommen unterscheidet
    den Spaziergang von der Flucht. Im Rollstuhl kannst du auf den Rhythmus deiner Hände oder
    den Boden unter den Rädern achten.
  caution: Bleib auf ebenem Boden, fern von Verkehr, Treppen und Bahnsteigkanten. Wird dir schwarz vor Augen, setz oder leg dich hin und bitte um Hilfe.
