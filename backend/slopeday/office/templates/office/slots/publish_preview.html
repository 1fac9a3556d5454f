{% extends "office/preview.html" %}
{% load office office_lessons %}

{% block before_fields %}
  <div class="gradient-card">
    <p class="section-label">{{ slot.title }} · {{ slot|slot_summary }}</p>
    <p><span class="figure">{{ new_count }}</span> new lesson{{ new_count|pluralize }}</p>
    <p>{{ slot.capacity|count_of:"place" }} · {{ slot|slot_price:view.center.currency }} · {{ slot.meeting_point }}</p>
  </div>
  {% if clash_count %}
    <p class="notice tone-warning">
      <i class="icon" aria-hidden="true">warning</i>{{ slot.instructor.first_name }} has another lesson during {{ clash_count }} of these. You can still publish.
    </p>
  {% endif %}
  {% if duplicate_count %}
    <p class="notice tone-info">
      <i class="icon" aria-hidden="true">info</i>{{ duplicate_count|count_of:"lesson" }} {{ duplicate_count|pluralize:"is,are" }} already published and will be skipped.
    </p>
  {% endif %}
  <ul class="card rows">
    {% for day, previews in previews_by_date.items %}
      <li>
        <span class="row-title preview-date">{{ day|date:"D j M Y" }}</span>
        <span class="chips">
          {% for preview in previews %}
            <span class="badge {% if preview.is_duplicate %}tone-neutral{% elif preview.has_instructor_clash %}tone-warning{% else %}tone-success{% endif %}">
              {{ preview.slot.start|time:"H:i" }} – {{ preview.slot.end|time:"H:i" }}
              {% if preview.is_duplicate %}· published{% elif preview.has_instructor_clash %}· clash{% endif %}
            </span>
          {% endfor %}
        </span>
      </li>
    {% endfor %}
  </ul>
{% endblock %}

{% block confirm_button %}
  {% if new_count %}<button class="button button-primary" name="step" value="confirm">Publish {{ new_count|count_of:"lesson" }}</button>{% endif %}
{% endblock %}
