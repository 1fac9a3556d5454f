{% extends "office/form.html" %}

{% block fields %}{% for field in form %}{{ field.as_hidden }}{% endfor %}{% endblock %}

{% block buttons %}
  {% block confirm_button %}{% endblock %}
  <button class="button" name="step" value="edit">Go back and change</button>
{% endblock %}
