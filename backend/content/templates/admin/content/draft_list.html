{% extends "admin/change_list.html" %}

{% block content_title %}
  <h1>{{ opts.verbose_name_plural|capfirst }}</h1>
{% endblock %}

{% block object-tools-items %}
  {{ block.super }}
  {% if perms.content.add_publication %}
    <li><a class="content-publish" href="{% url 'admin:content_publication_add' %}">Review and publish</a></li>
  {% endif %}
{% endblock %}

{% block search %}
  <p>These are drafts. The app shows a change only after you publish it.</p>
  {{ block.super }}
{% endblock %}
