- id: arriving
  title: Ankommen
  summary: Eine sanfte erste Meditation, bei der du nichts falsch machen kannst.
  narrator: Stimme deines Handys
  narrated: false
  palette: dawn
  durationS: 180
  audioUrl: media/audio/arriving.m4a
  cues:
    - atS: 6
      text: Willkommen. Drei Minuten lang musst du nirgendwo anders sein.
    - atS: 17
      text: Sitz, steh oder lieg, wie du magst. Die Augen dürfen offen bleiben, und du kannst jederzeit aufhören.
    - atS: 33
      text: Wenn du magst, lass den Blick wandern, bis er auf etwas Angenehmem zur Ruhe kommt.
    - atS: 52
      text: Spür, was dich trägt. Ein Stuhl, ein Bett, der Boden. Du musst nichts dafür tun.
    - atS: 72
      text: "Such dir einen Ruheplatz für deine Aufmerksamkeit: die Hände, die Füße oder das Rauschen des Wassers."
    - atS: 87
      text: Gleich wird es kurz still. Wenn du abschweifst, kehr einfach dorthin zurück.
    - atS: 116
      text: Ruhe kann auch Unruhe wecken. Das geht vielen so. Du darfst dich bewegen oder umschauen.
    - atS: 134
      text: "Wie auch immer es dir gerade geht: Du musst nichts daran verbessern."
    - atS: 152
      text: Du hast innegehalten. Das war schon die ganze Übung.
    - atS: 161
      text: Schau dich nun um und mach weiter, wenn du magst.

- id: sounds-around-you
  title: Klänge um dich herum
  summary: Die Aufmerksamkeit ruht außerhalb des Körpers. Gut geeignet, wenn dich der Blick auf den Atem unruhig macht.
  narrator: Stimme deines Handys
  narrated: false
  palette: forest
  durationS: 300
  audioUrl: media/audio/sounds-around-you.m4a
  cues:
    - atS: 6
      text: In dieser Übung geht es ums Hören. Dafür muss es nicht still sein, weder im Raum noch im Kopf.
    - atS: 21
      text: Mach es dir bequem, mit offenen oder geschlossenen Augen. Du kannst dich jederzeit bewegen oder aufhören.
    - atS: 37
      text: Vielleicht beginnst du mit den Klängen dieser Aufnahme. Etwas wie ein Bach, dazu ein paar lange Töne.
    - atS: 60
      text: Du musst nicht nach ihnen greifen. Klänge kommen von allein zu dir.
    - atS: 82
      text: Wenn du magst, hör nun in deine Umgebung. Ein Summen, ein Knacken, das Rascheln deiner Kleidung.
    - atS: 110
      text: "Dein Kopf gibt jedem Geräusch einen Namen. Hör auch auf seine Form: hoch oder tief, stetig oder flüchtig."
    - atS: 138
      text: Lausche nun weiter hinaus. Welches Geräusch ist am weitesten weg? Nimm dir eine stille halbe Minute.
    - atS: 178
      text: Falls dich Gedanken fortgetragen haben, macht das nichts. Das nächste Geräusch holt dich zurück.
    - atS: 197
      text: Manche Geräusche sind willkommen, andere nicht. Jedes beginnt, bleibt eine Weile und verändert sich.
    - atS: 217
      text: Nun wird es noch einmal still. Lass Nahes und Fernes zugleich da sein.
    - atS: 258
      text: "Lauschen kannst du überall: im Bus, in der Warteschlange, nachts im Bett."
    - atS: 276
      text: Beweg die Finger ein wenig. Schau dich um und sieh dir den Ort an, dem du zugehört hast.

- id: counting-breaths
  title: Atemzüge zählen
  summary: "Aus der Zen-Tradition: bis zehn zählen, den Faden verlieren, neu beginnen."
  narrator: Stimme deines Handys
  narrated: false
  palette: sea
  durationS: 480
  audioUrl: media/audio/counting-breaths.m4a
  cues:
    - atS: 6
      text: "Diese Übung stammt aus dem Zen. Sie ist ganz schlicht: Du zählst, verlierst den Faden und beginnst neu."
    - atS: 23
      text: Wenn es dir guttut, sitz aufrecht auf einem Stuhl oder Kissen. Du kannst dich jederzeit bewegen oder aufhören.
    - atS: 41
      text: Die Hände ruhen im Schoß. Die Augen dürfen halb offen bleiben, der Blick ist weich und gesenkt.
    - atS: 60
      text: "Der Atem ist schon da. Ob kurz oder lang, gleichmäßig oder nicht: Er darf bleiben, wie er ist."
    - atS: 80
      text: Wenn dich der Atem unruhig macht, zähl stattdessen die Wellen in dieser Aufnahme. Das ist genauso gut.
    - atS: 99
      text: "Zähl beim Ausatmen still: eins. Beim nächsten Mal: zwei. Nach zehn beginnst du von vorn."
    - atS: 114
      text: Probier es jetzt aus, eine stille halbe Minute lang.
    - atS: 150
      text: Wenn du dich verzählst, fang wieder bei eins an. Es ist nichts schiefgegangen.
    - atS: 172
      text: Die Zahl folgt dem Atem wie ein Schatten. Sie gibt nichts vor. Nun wird es wieder still.
    - atS: 222
      text: Vielleicht kommst du nie weiter als bis drei. Das Bemerken und Zurückkehren ist der Kern der Übung.
    - atS: 244
      text: Fühlst du dich angespannt oder weit weg, heb den Blick und spür die Füße. Mach nur weiter, wenn du möchtest.
    - atS: 264
      text: Jetzt folgt etwa eine Minute ohne Worte. Nur dieser Atemzug, nur diese Zahl.
    - atS: 332
      text: "Wo immer deine Gedanken waren: Du brauchst nicht mit ihnen zu schimpfen. Eins."
    - atS: 350
      text: Keinem dieser Atemzüge bist du je zuvor begegnet. Begleite sie noch eine stille Weile.
    - atS: 408
      text: Lass nun die Zahlen los und sitz einfach da.
    - atS: 437
      text: "Ob unruhig oder still: Das war Meditation. Neu beginnen kannst du in jedem Moment des Tages."
    - atS: 457
      text: Wieg dich ein wenig hin und her, heb den Blick und schau dich im Raum um.

- id: walking
  title: Gehmeditation
  summary: Gehen wie im Zen, wenn Stillsitzen zu viel ist. Ein paar Meter Platz genügen.
  narrator: Stimme deines Handys
  narrated: false
  palette: meadow
  durationS: 300
  audioUrl: media/audio/walking.m4a
  cues:
    - atS: 6
      text: Im Zen ist langsames Gehen eine eigene Meditation. Such dir ein paar Meter freien, ebenen Boden, abseits vom Verkehr.
    - atS: 24
      text: Lass die Augen offen und hör auf, wann du willst. Im Sitzen kannst du stattdessen die Hände heben und senken.
    - atS: 41
      text: Bleib einen Moment stehen. Spür, wie sich dein Gewicht auf beide Füße verteilt.
    - atS: 57
      text: Wenn du so weit bist, geh los, etwas langsamer als sonst.
    - atS: 76
      text: Eine Ferse setzt auf. Die Sohle rollt ab. Der andere Fuß wird leicht.
    - atS: 100
      text: Halte am Ende der Strecke inne. Dreh dich ohne Eile um und geh wieder los.
    - atS: 123
      text: Bei diesem Tempo ist leichtes Wackeln normal. Fühlst du dich unsicher, geh in deinem Alltagstempo.
    - atS: 143
      text: Du musst nirgends ankommen. Geh eine halbe Minute lang ohne Worte.
    - atS: 182
      text: Sind deine Gedanken vorausgeeilt, hol sie zu dem Fuß zurück, der sich gerade bewegt.
    - atS: 204
      text: "Vielleicht nimmst du noch mehr wahr: die Luft an den Händen, das wechselnde Licht. Es wird noch einmal still."
    - atS: 250
      text: Lass deine Schritte langsam zur Ruhe kommen.
    - atS: 263
      text: Jeder Flur und jeder Gehweg kann so ein Weg sein, und sei es für drei Schritte.
    - atS: 279
      text: Schau dich um und entscheide, wohin du als Nächstes gehen möchtest.

- id: kindness
  title: Auf deiner Seite
  summary: Etwas Wärme für Tage, an denen du streng mit dir bist.
  narrator: Stimme deines Handys
  narrated: false
  palette: ember
  durationS: 360
  audioUrl: media/audio/kindness.m4a
  cues:
    - atS: 6
      text: Mit Angst zu leben kostet Kraft, und Selbstvorwürfe machen es schwerer. In diesen Minuten darfst du etwas davon ablegen.
    - atS: 24
      text: Mach es dir bequem, mit offenen oder geschlossenen Augen. Lass aus, was nicht passt. Du kannst jederzeit aufhören.
    - atS: 42
      text: Wenn du magst, leg eine Hand in die andere. Oder hör einfach der Musik zu.
    - atS: 62
      text: Stell dir jemanden vor, den man leicht gernhat. Einen Menschen oder ein Tier, echt oder ausgedacht.
    - atS: 85
      text: Angenommen, dieses Wesen hatte einen schweren Tag. Wie würdest du es ansehen? Wie würde deine Stimme klingen?
    - atS: 110
      text: "Vielleicht schickst du ihm einen Wunsch: Ich wünsche dir, dass es leichter wird. Und dass du hast, was du brauchst."
    - atS: 138
      text: Schau, ob etwas von dieser Wärme auch dich erreicht. Wie an einem Feuer, das du für jemand anderen angezündet hast.
    - atS: 161
      text: "In der Stille, die nun folgt, kannst du diesen Satz ausprobieren: Ich darf Geduld mit mir haben."
    - atS: 194
      text: Vielleicht spürst du Wärme, Traurigkeit oder gar nicht viel. Wird es zu viel, schau dich um und spür den Boden.
    - atS: 216
      text: "Ein zweiter Satz: Auch wenn ich Angst habe, kann ich zu mir halten."
    - atS: 243
      text: "Viele Menschen kennen genau diese Angst. Vielleicht nimmst du sie mit hinein: Ich wünsche uns, dass es leichter wird."
    - atS: 270
      text: Wähle die Worte, die am besten gepasst haben, oder finde eigene. Bleib eine stille halbe Minute bei ihnen.
    - atS: 315
      text: Du musst sie noch nicht glauben. Für heute genügt es, sie dir anzubieten.
    - atS: 335
      text: Spür, was dich trägt. Schau dich im Raum um und finde etwas, das dir gefällt.

- id: passing-clouds
  title: Ziehende Wolken
  summary: Sieh zu, wie Gedanken kommen und gehen, ohne ihnen antworten zu müssen.
  narrator: Stimme deines Handys
  narrated: false
  palette: mist
  durationS: 360
  audioUrl: media/audio/passing-clouds.m4a
  cues:
    - atS: 6
      text: Für diese Übung brauchst du keinen leeren Kopf. Deine Gedanken sind das, womit du übst.
    - atS: 21
      text: Mach es dir bequem. Die Augen dürfen offen bleiben, und du kannst jederzeit aufhören.
    - atS: 37
      text: "Wähle zuerst einen Ort, zu dem du zurückkehren kannst: die Füße, die Hände oder den Klang im Hintergrund."
    - atS: 62
      text: Wenn du magst, stell dir vor, du sitzt im Gras unter einem weiten Himmel. Ein ungefähres Bild genügt.
    - atS: 84
      text: Früher oder später kommt ein Gedanke. Lass ihn eine Wolke sein, die in ihrem eigenen Tempo zieht.
    - atS: 101
      text: Nimm dir eine stille halbe Minute und schau, was vorbeizieht.
    - atS: 137
      text: Du kannst jeder Wolke einen schlichten Namen geben. Ein Plan. Eine Sorge. Die Frage, ob du es richtig machst.
    - atS: 165
      text: Manche Wolken sind dunkel und träge und beginnen mit „Was, wenn“. Du musst sie nicht weiterschieben.
    - atS: 191
      text: Ab und zu steckst du mitten in einer Wolke. Sobald du es merkst, sitzt du wieder im Gras.
    - atS: 212
      text: Wird es am Himmel zu voll, kehr zu deinem gewählten Ort zurück oder schau dich im Raum um.
    - atS: 230
      text: Jetzt folgt eine längere Stille. Lass das Wetter machen, was es will.
    - atS: 290
      text: Wo ist der erste Gedanke von vorhin? Vermutlich ist er weitergezogen, ganz ohne Lösung.
    - atS: 314
      text: Ein Gedanke kann laut sein und bleibt doch ein Gedanke. Du entscheidest, nach welchem du handelst.
    - atS: 336
      text: Lass das Bild verblassen. Spür den Boden und sieh dir an, was wirklich um dich herum ist.

- id: room-for-fear
  title: Raum für die Angst
  summary: Übe, ein wenig Unbehagen da sein zu lassen. Am besten an einem stabileren Tag, nicht während einer Attacke.
  narrator: Stimme deines Handys
  narrated: false
  palette: dusk
  durationS: 480
  audioUrl: media/audio/room-for-fear.m4a
  cues:
    - atS: 6
      text: In dieser Übung gibst du einem kleinen Unbehagen Raum. Du bestimmst, wie nah du herangehst.
    - atS: 22
      text: Jede Haltung ist recht, und die Augen dürfen offen bleiben. Aufhören ist immer erlaubt und kein Scheitern.
    - atS: 40
      text: Such dir zuerst etwas Beständiges. Die Füße am Boden, einen Gegenstand im Blick oder das Rauschen des Wassers.
    - atS: 58
      text: Das ist dein Ufer. Ruh dich dort ein paar stille Augenblicke aus.
    - atS: 88
      text: Wenn du bereit bist, schau, ob gerade ein leichtes Unbehagen da ist. Vielleicht verspannte Schultern oder unruhige Hände.
    - atS: 106
      text: Wähle etwas Kleines. Ist da nichts, brauchst du nicht zu suchen. Du kannst am Ufer bleiben.
    - atS: 128
      text: Vielleicht gehst du nur bis an den Rand des Gefühls. Wie groß ist es? Ist es still, oder bewegt es sich?
    - atS: 158
      text: Kehr nun an dein Ufer zurück. Du kannst auf ein Gefühl zugehen und wieder umkehren.
    - atS: 188
      text: "Wenn du möchtest, besuch es noch einmal. Du kannst es begrüßen: Da bist du ja. Du darfst erst einmal bleiben."
    - atS: 216
      text: Schau, ob sich etwas in dir dagegenstemmt. Vielleicht darf diese Anstrengung ein wenig nachlassen.
    - atS: 242
      text: Du musst das Gefühl nicht mögen. Stell dir Raum darum vor, so wie eine Bucht Platz für eine Welle hat.
    - atS: 262
      text: Es folgt eine halbe Minute Stille. Wird es zu viel, schau dich um und benenne, was du siehst.
    - atS: 304
      text: Vielleicht ist das Gefühl stärker geworden, schwächer oder gleich geblieben. Nichts davon ist falsch.
    - atS: 326
      text: Nimm wahr, was außerdem da ist. Geräusche, Licht und Stellen im Körper, die sich ganz gewöhnlich anfühlen.
    - atS: 346
      text: Lass für eine letzte stille Weile all das zusammen da sein.
    - atS: 392
      text: "Wenn die Angst mitkommen dürfte, ohne zu bestimmen: Welche Kleinigkeit würdest du heute gern tun?"
    - atS: 422
      text: Komm nun zurück an dein Ufer und spür den Boden unter dir.
    - atS: 440
      text: "Wie nah du auch herangegangen bist: Den Abstand hast du selbst gewählt."
    - atS: 456
      text: Streck dich, wenn du magst. Schau dich im Raum um und finde drei verschiedene Farben.

- id: towards-sleep
  title: Dem Schlaf entgegen
  summary: Leg den Tag ab und ruh dich an einem stillen Hafen aus. Der Schlaf darf kommen, wann er will.
  narrator: Stimme deines Handys
  narrated: false
  palette: night
  durationS: 660
  audioUrl: media/audio/towards-sleep.m4a
  cues:
    - atS: 6
      text: Du musst bei dieser Übung nicht einschlafen. Daliegen und Ausruhen genügt.
    - atS: 21
      text: Leg das Handy neben dich und mach es dir bequem. Ein Licht darf anbleiben, und die Augen dürfen offen sein.
    - atS: 41
      text: Zur Ruhe zu kommen kann sich erst seltsam anfühlen. Du kannst dich jederzeit bewegen, aufsetzen oder aufhören.
    - atS: 58
      text: Die Pausen werden nach und nach länger, und am Ende erklingt eine leise Glocke.
    - atS: 76
      text: Was heute unerledigt blieb, darf vor der Tür warten. Es hat Zeit bis morgen.
    - atS: 102
      text: Spür das Kissen unter deinem Kopf. Du darfst ihm das ganze Gewicht überlassen.
    - atS: 127
      text: Wenn du magst, lass die Stirn glatt werden und den Kiefer ein wenig locker.
    - atS: 153
      text: Deine Arme und Hände müssen heute nichts mehr tragen.
    - atS: 180
      text: Deine Beine müssen nirgends mehr hin. Spür, wie die Decke auf ihnen liegt.
    - atS: 210
      text: Wenn etwas in dir wachsam bleibt, ist das in Ordnung. Es darf sich Zeit lassen.
    - atS: 242
      text: Vielleicht stellst du dir einen kleinen Hafen am Abend vor, im Windschatten einer Insel. Oder du hörst einfach zu.
    - atS: 276
      text: Der Wind ist heute Nacht woanders. Die Boote sind zurück und schaukeln sacht an ihren Leinen.
    - atS: 314
      text: Der Mond steht tief und legt eine helle Bahn über das Wasser.
    - atS: 350
      text: Kommt ein Gedanke, darf er neben den anderen Booten anlegen. Ausgeladen wird heute nichts mehr.
    - atS: 396
      text: Am Kai werden die Fenster dunkel, eines nach dem anderen.
    - atS: 440
      text: Das Wasser kommt, und das Wasser geht. Niemand muss darüber wachen. Nun wird es lange still.
    - atS: 510
      text: Wenn du noch wach bist, macht das nichts. Auch das ist Erholung.
    - atS: 570
      text: Wenn du magst, schau dich noch einmal langsam im Zimmer um. Dein Kissen, deine Decke, die Nacht.
    - atS: 615
      text: Hier enden die Worte. Es gibt nichts mehr zu tun. Gute Nacht.
