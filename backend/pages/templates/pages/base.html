<!doctype html>
<html lang="{{ locale }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Leeward</title>
    <style>
      :root { color-scheme: light dark; --page: #f1eff9; --card: #fff; --text: #1a1233; --accent: #6d28d9; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0f0a1e; --card: #1c1533; --text: #f1eff9; --accent: #c4b5fd; }
      }
      body { max-width: 42rem; margin: auto; padding: 1rem; background: var(--page); color: var(--text); font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
      header, nav { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 1rem; }
      header strong { font-size: 1.25rem; }
      header a, nav a { padding: 0.6rem 0; }
      main { margin: 0.5rem 0; padding: 0.5rem 1.25rem; border-radius: 1rem; background: var(--card); }
      h1 { font-size: 1.75rem; line-height: 1.2; }
      h2 { margin: 1.5rem 0 0; font-size: 1.125rem; }
      h2 + * { margin-top: 0.25rem; }
      ul, ol { padding-left: 1.25rem; }
      a { color: var(--accent); }
    </style>
  </head>
  <body>
    <header>
      <strong>Leeward</strong>
      {% if locale == "de" %}<a href="?locale=en" lang="en">English</a>{% else %}<a href="?locale=de" lang="de">Deutsch</a>{% endif %}
    </header>
    <main>
      {% block content %}{% endblock %}
      <h2>{% if locale == "de" %}Verantwortlich und Kontakt{% else %}Who runs this service{% endif %}</h2>
      <p>
        {{ operator_name }}<br>
        {% if operator_address %}{{ operator_address|linebreaksbr }}<br>{% endif %}
        <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
      </p>
    </main>
    <nav>
      <a href="/privacy?locale={{ locale }}">{% if locale == "de" %}Datenschutz{% else %}Privacy{% endif %}</a>
      <a href="/guidelines?locale={{ locale }}">{% if locale == "de" %}Regeln{% else %}Guidelines{% endif %}</a>
      <a href="/delete-account?locale={{ locale }}">{% if locale == "de" %}Konto löschen{% else %}Delete account{% endif %}</a>
    </nav>
  </body>
</html>
