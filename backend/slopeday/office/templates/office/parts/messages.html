{% for message in messages %}
  {% if message.level_tag == "error" %}
    {% include "office/parts/error.html" with error=message %}
  {% else %}
    <p class="notice tone-{{ message.level_tag }}" role="status">
      <i class="icon" aria-hidden="true">{% if message.level_tag == "success" %}check_circle{% else %}info{% endif %}</i>{{ message }}
    </p>
  {% endif %}
{% endfor %}
