{# The last option clears the others. #}
<div class="radio-group {{ class }}" role="radiogroup" aria-label="{{ field.label }}">
  {% for option in field %}
    <label>
      {{ option.tag }}
      {% if forloop.last %}<i class="icon" role="img" aria-label="{{ option.choice_label }}">close</i>{% else %}{{ option.choice_label }}{% endif %}
    </label>
  {% endfor %}
</div>
{% if field.errors %}<p class="field-error">{{ field.errors|join:" " }}</p>{% endif %}
