{% extends "office/form.html" %}

{% block field %}
  {% if field.name != "remove_logo" %}
    {{ block.super }}
  {% elif logo_path %}
    <div class="button-row">
      <img class="logo-tile" src="{{ logo_path }}" alt="Current logo" style="background: {{ user.center.brand_color }}">
      {{ block.super }}
    </div>
  {% endif %}
{% endblock %}
