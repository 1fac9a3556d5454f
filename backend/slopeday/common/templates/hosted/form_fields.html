{% csrf_token %}
{% for error in form.non_field_errors %}<p class="notice" role="alert">{{ error }}</p>{% endfor %}
{% for field in form %}
  <label for="{{ field.id_for_label }}">{{ field.label }}</label>
  {{ field }}
  {% if field.help_text %}<p class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
  {{ field.errors }}
{% endfor %}
