{% extends "office/form.html" %}
{% load office_lessons %}

{% block content %}
  {% if view.active_slots %}
    {{ block.super }}
  {% else %}
    {% include "office/parts/empty_state.html" with heading="Nothing to cancel" message="There are no lessons here, or they are already cancelled." link_url=back_url link_label="Go back" %}
  {% endif %}
{% endblock %}

{% block after_fields %}
  <section x-data="{ setChecked(isChecked) { $el.querySelectorAll('input').forEach((input) => (input.checked = isChecked)) } }">
    <div class="section-label">
      <h2>Lessons to cancel</h2>
      {% if view.active_slots|length > 1 %}
        <button class="text-link" type="button" x-on:click="setChecked(true)">Select all</button>
        <button class="text-link" type="button" x-on:click="setChecked(false)">Select none</button>
      {% endif %}
    </div>
    <div class="card rows slot-rows">
      {% for error in form.slots.errors %}<p class="field-error">{{ error }}</p>{% endfor %}
      {% with selected_values=form.list_selected_values %}
        {% for slot in view.active_slots %}
          <label>
            <input type="checkbox" name="slots" value="{{ slot.pk }}" {% if slot.pk|stringformat:"d" in selected_values %}checked{% endif %}>
            {% if not view.day %}{% include "office/slots/date_tile.html" with day=slot.start %}{% endif %}
            {% include "office/slots/time_range.html" %}
            <span class="row-text"><span class="row-title">{{ slot.title }}</span> <span class="row-subtitle">{{ slot|slot_summary }}</span></span>
            {% include "office/slots/occupancy.html" %}
            <span class="slot-status">{{ slot|slot_badge }}</span>
          </label>
        {% endfor %}
      {% endwith %}
    </div>
  </section>
{% endblock %}
