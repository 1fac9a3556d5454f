<div class="field field-{{ field.widget_type }}"
     {% if field.errors %}x-on:input.once="$event.target.ariaInvalid = null; $el.querySelector('.field-error').remove()"{% endif %}>
  {% if field.widget_type == "checkbox" %}
    <label>{{ field }}{{ field.label }}</label>
  {% elif field.use_fieldset %}
    <fieldset>
      <legend>{{ field.label }}</legend>
      <div class="chips">
        {% for option in field %}<label class="chip">{{ option.tag }}{{ option.choice_label }}</label>{% endfor %}
      </div>
    </fieldset>
  {% else %}
    <label for="{{ field.id_for_label }}" {% if not field.field.required %}class="optional"{% endif %}>{{ field.label }}{% if field.field.currency %} ({{ field.field.currency }}){% endif %}</label>
    {{ field }}
  {% endif %}
  {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error">{{ field.errors|join:" " }}</p>{% endif %}
  {% if field.help_text %}<p class="row-subtitle" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
</div>
