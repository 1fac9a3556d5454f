{% load office %}
<div class="roster-entry" id="booking-{{ booking.pk }}" role="group" aria-label="{{ booking.student }}"
     x-data="{
       isExpanded: {% if form.is_unsaved or has_ended and booking.state != 'NoShow' %}true{% else %}false{% endif %},
       markAttended() { if ($el.querySelector('[value=Booked]').checked) $el.querySelector('[value=Attended]').click() },
     }"
     x-on:mark-rest-attended.window="markAttended()">
  {{ form.original }}
  <div class="roster-entry-header">
    {% include "office/roster/student.html" with student=booking.student %}
    {% include "office/roster/radio_group.html" with field=form.state class="attendance" %}
    <button class="icon-button" type="button" aria-label="Evaluation" x-bind:aria-expanded="isExpanded" x-on:click="isExpanded = !isExpanded">
      <i class="icon" aria-hidden="true">expand_more</i>
    </button>
  </div>
  {% for error in form.non_field_errors %}{% include "office/parts/error.html" %}{% endfor %}
  {% if form.conflict %}
    <div class="notice tone-warning">
      <i class="icon" aria-hidden="true">group</i>
      <div>
        <p>A colleague has just saved something else:</p>
        <ul>{% for description in form.describe_conflicts %}<li><b>{{ description|linebreaksbr }}</b></li>{% endfor %}</ul>
        <p>Your version is filled in here. Change it, or save again to keep it.</p>
      </div>
    </div>
  {% endif %}
  <div class="evaluation" x-show="isExpanded" x-on:input="markAttended()">
    <div class="skills">
      {% for field in form.list_score_fields %}
        <div class="skill"><span>{{ field.label }}</span>{% include "office/roster/radio_group.html" with class="score" %}</div>
      {% empty %}
        <a class="text-link" href="{{ slot.level|object_url }}">Add skills to {{ slot.level }} to score them here</a>
      {% endfor %}
    </div>
    <div class="evaluation-fields">
      {% include "office/parts/field.html" with field=form.comment %}
      {% include "office/parts/field.html" with field=form.new_level %}
      <a class="text-link" href="{{ booking|object_url:'cancel' }}">Cancel booking…</a>
    </div>
  </div>
</div>
