{% extends "admin/change_list.html" %}

{% block object-tools-items %}
  {% if has_add_permission %}
    <li><a href="{% url 'admin:content_publication_add' %}">Review and publish</a></li>
  {% endif %}
{% endblock %}
