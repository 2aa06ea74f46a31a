{% extends "pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<h2>In the app</h2>
<p>Sign in, open Settings, choose Delete account and confirm. It takes effect at once and cannot be undone.</p>
<h2>Without the app</h2>
<p>Write to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a> from the address you sign in with, and we will delete the account for you.</p>
<h2>What is erased</h2>
<p>Your e-mail address, display name, password, list of blocked people, and the text of all your threads, replies and messages. You are signed out on every device. Backups may hold a copy until they are replaced.</p>
<h2>What remains</h2>
<p>Other people's replies remain, and your posts show as “removed”. Reports and moderators' decisions remain without any link to you. If you are muted, we keep a scrambled form of your e-mail address until the mute ends. Your diary is only on your phone; Delete local data in Settings erases it.</p>
{% endblock %}
