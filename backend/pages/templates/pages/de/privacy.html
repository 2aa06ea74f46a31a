{% extends "pages/base.html" %}
{% block title %}Datenschutz{% endblock %}
{% block content %}
<h1>Datenschutz</h1>
<p>Bis auf die Community kannst du alles in Leeward ohne Konto nutzen. Es gibt weder Werbung noch Tracking.</p>
<h2>Was auf deinem Handy bleibt</h2>
<p>Dein Tagebuch, deine Übungen, Punkte, Entwürfe und Einstellungen. Wir bekommen nichts davon. Diese Daten verlassen dein Handy nur, wenn du sie selbst exportierst oder teilst.</p>
<h2>Was wir speichern, wenn du bei der Community mitmachst</h2>
<ul>
  <li>Deine E-Mail-Adresse für die Anmeldung. Andere Mitglieder sehen sie nie.</li>
  <li>Deinen Anzeigenamen und wann du beigetreten bist und den Regeln zugestimmt hast.</li>
  <li>Dein Passwort, falls du eines festlegst, in einer Form, die sich nicht zurückrechnen lässt.</li>
  <li>Deine Themen, Antworten und Chatnachrichten. Alle Angemeldeten können sie lesen. Erzähl also nur so viel über deine Gesundheit, wie sich für dich richtig anfühlt.</li>
  <li>Deine Meldungen, wen du blockierst und was die Moderation zu deinen Beiträgen entschieden hat.</li>
</ul>
<h2>Was wir ohne Konto sehen</h2>
<p>Wenn die App Inhalte oder Audio lädt, erreicht deine IP-Adresse unseren Server und kann in dessen Protokollen stehen. Zum Schutz vor Missbrauch behalten wir deine IP- und E-Mail-Adresse nach einem Anmeldeversuch etwa einen Tag lang in unkenntlicher Form. Rückmeldungen zu einem Kapitel speichern wir ohne Namen und Konto.</p>
<h2>Wie lange wir Daten behalten</h2>
<p>Bis du sie löschst. Löschst du einen Beitrag, ist sein Text weg. Löschst du dein Konto, entfernen wir deine Angaben und den Text all deiner Beiträge. Bist du dann gerade stummgeschaltet, behalten wir deine E-Mail-Adresse in unkenntlicher Form, bis die Stummschaltung endet. In Sicherungskopien können die Daten bleiben, bis diese ersetzt werden.</p>
<h2>Deine Rechte</h2>
<p>Schreib uns, wenn du eine Kopie deiner Daten möchtest, sie berichtigen oder löschen lassen oder ihrer Nutzung widersprechen willst. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.</p>
{% endblock %}
