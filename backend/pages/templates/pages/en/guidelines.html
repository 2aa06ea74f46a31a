{% extends "pages/base.html" %}
{% block title %}Community guidelines{% endblock %}
{% block content %}
<h1>Community guidelines</h1>
<p>This is a place for people who know panic to support each other. It is not therapy or a crisis service, and nobody may be reading right now. If you or someone else is in danger, call your local emergency number. Help now in the app lists crisis lines.</p>
<h2>Be kind</h2>
<p>No insults, harassment or hate. Everyone recovers at their own pace.</p>
<h2>Speak from your own experience</h2>
<p>Don't diagnose anyone, and never tell someone to start, stop or change a medicine. That belongs with a doctor.</p>
<h2>Keep each other safe</h2>
<p>You can say that things feel dark. Don't describe or encourage ways of self-harm or suicide.</p>
<h2>Protect privacy</h2>
<p>Leave out full names, addresses and phone numbers. Don't pass on what others share here.</p>
<h2>No advertising</h2>
<p>No selling, spam or promises of a cure.</p>
<h2>If something is wrong</h2>
<p>Report the post or block its author from the post's menu. They won't be told who did. A thread that three people report is hidden until a moderator has looked at it. Moderators can hide posts and pause someone's posting.</p>
{% endblock %}
