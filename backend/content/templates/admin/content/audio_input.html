<div class="content-audio">
  {% if widget.is_initial %}
    <audio controls preload="metadata" src="{{ widget.value.url }}"></audio>
    {% if not widget.required %}
      <label>
        <input type="checkbox" name="{{ widget.checkbox_name }}"{% if widget.attrs.checked %} checked{% endif %}>
        Remove recording
      </label>
    {% endif %}
  {% endif %}
  <input type="file" name="{{ widget.name }}"{% include "django/forms/widgets/attrs.html" %}>
</div>
