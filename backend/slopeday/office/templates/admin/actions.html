{% extends "admin/actions.html" %}

{% block actions-form %}{{ action_form.select_across }}{% endblock %}

{% block actions-submit %}
  {% for name, label in action_form.fields.action.choices %}
    {% if name %}<button class="button" name="action" value="{{ name }}">{{ label }}</button>{% endif %}
  {% endfor %}
{% endblock %}
