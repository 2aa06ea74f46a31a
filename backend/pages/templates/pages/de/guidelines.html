{% extends "pages/base.html" %}
{% block title %}Community-Regeln{% endblock %}
{% block content %}
<h1>Community-Regeln</h1>
<p>Hier unterstützen sich Menschen, die Panik kennen. Die Community ist weder Therapie noch Krisendienst, und vielleicht liest gerade niemand mit. Wenn du oder jemand anderes in Gefahr ist, wähle den Notruf. Krisentelefone findest du in der Soforthilfe der App.</p>
<h2>Sei freundlich</h2>
<p>Keine Beleidigungen, keine Belästigung, kein Hass. Jeder Mensch hat sein eigenes Tempo.</p>
<h2>Sprich von deinen eigenen Erfahrungen</h2>
<p>Stell keine Diagnosen und rate niemandem, Medikamente zu nehmen, abzusetzen oder anders zu dosieren. Das gehört in ärztliche Hände.</p>
<h2>Passt aufeinander auf</h2>
<p>Du darfst sagen, wenn es dir sehr schlecht geht. Beschreibe aber keine Methoden für Selbstverletzung oder Suizid und ermutige niemanden dazu.</p>
<h2>Schütze die Privatsphäre</h2>
<p>Lass volle Namen, Adressen und Telefonnummern weg. Gib nicht weiter, was andere hier erzählen.</p>
<h2>Keine Werbung</h2>
<p>Kein Verkauf, kein Spam, keine Heilsversprechen.</p>
<h2>Wenn etwas nicht stimmt</h2>
<p>Im Menü eines Beitrags kannst du ihn melden oder die Person blockieren. Sie erfährt nicht, wer das war. Melden drei Personen ein Thema, wird es ausgeblendet, bis die Moderation es geprüft hat. Die Moderation kann Beiträge ausblenden und Mitglieder zeitweise stummschalten.</p>
{% endblock %}
