{% extends "pages/base.html" %}
{% block title %}Konto löschen{% endblock %}
{% block content %}
<h1>Konto löschen</h1>
<h2>In der App</h2>
<p>Melde dich an, öffne die Einstellungen, wähle „Konto löschen“ und bestätige. Das gilt sofort und lässt sich nicht rückgängig machen.</p>
<h2>Ohne die App</h2>
<p>Schreib von der Adresse, mit der du dich anmeldest, an <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>. Dann löschen wir das Konto für dich.</p>
<h2>Was gelöscht wird</h2>
<p>Deine E-Mail-Adresse, dein Anzeigename, dein Passwort, deine Blockierliste und der Text all deiner Themen, Antworten und Nachrichten. Du wirst auf allen Geräten abgemeldet. In Sicherungskopien können die Daten bleiben, bis diese ersetzt werden.</p>
<h2>Was bleibt</h2>
<p>Die Antworten anderer bleiben stehen, deine Beiträge erscheinen als „entfernt“. Meldungen und Entscheidungen der Moderation bleiben ohne Bezug zu dir erhalten. Bist du gerade stummgeschaltet, behalten wir deine E-Mail-Adresse in unkenntlicher Form, bis die Stummschaltung endet. Dein Tagebuch liegt nur auf deinem Handy. Du kannst es in den Einstellungen zusammen mit den übrigen lokalen Daten löschen.</p>
{% endblock %}
