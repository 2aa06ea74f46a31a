{% extends "admin/change_form.html" %}

{% block object-tools %}{% endblock %}

{% block submit_buttons_bottom %}
  {% if has_add_permission %}
    <p>
      You can replace all drafts, in both languages, with this publication.
      <strong>Every unpublished change is then lost.</strong>
      The app changes only if you publish afterwards.
    </p>
    <div class="submit-row">
      <input type="submit" value="Replace all drafts" formaction="{% url 'admin:content_publication_restore' original.version %}">
      <a href="{% url 'admin:content_publication_changelist' %}" class="closelink">Close</a>
    </div>
  {% endif %}
{% endblock %}
