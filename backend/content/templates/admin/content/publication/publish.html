{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'admin/css/forms.css' %}">
  <link rel="stylesheet" href="{% static 'content/admin.css' %}">
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a> &rsaquo;
    <a href="{% url 'admin:content_publication_changelist' %}">Publications</a> &rsaquo; Publish
  </div>
{% endblock %}

{% block content %}
  <div class="content-review">
    {% if latest %}
      <p>The app shows the content published on {{ latest.published_at|date:"j F Y, H:i e" }}.</p>
    {% else %}
      <p>Nothing is published yet. The app shows the content that it came with.</p>
    {% endif %}

    {% if problems %}
      <section class="content-problems">
        <h2>Fix {{ problems|length }} problem{{ problems|pluralize }} before publishing</h2>
        {% include "admin/content/publication/item_rows.html" with rows=problems text_heading="Problem" %}
      </section>
    {% endif %}

    {% if changes %}
      <section>
        <h2>{{ changes|length }} unpublished change{{ changes|pluralize }}</h2>
        {% include "admin/content/publication/item_rows.html" with rows=changes text_heading="Change" %}
      </section>
      <form method="post" class="submit-row">
        {% csrf_token %}
        <input type="submit" class="default" value="Publish"{% if problems %} disabled{% endif %}>
        {% if latest %}
          <a href="{% url 'admin:content_publication_change' latest.version %}">Discard changes…</a>
        {% endif %}
      </form>
    {% elif latest %}
      <section>
        <h2>Everything is published</h2>
        <p>When you edit <a href="{% url 'admin:app_list' 'content' %}">content</a>, the changes appear here.</p>
      </section>
    {% endif %}
  </div>
{% endblock %}
