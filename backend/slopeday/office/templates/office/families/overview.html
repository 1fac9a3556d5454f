{% extends "office/base.html" %}
{% load office %}

{% block title_badge %}{{ account|account_badge }}{% endblock %}

{% block content %}
  {% if account.deletion_request %}
    <a class="notice tone-warning" href="{{ account.deletion_request|object_url:'complete' }}">
      <i class="icon" aria-hidden="true">person_remove</i>This family asked for its data to be deleted. Review the request.
    </a>
  {% endif %}
  {% if pending_request_count %}
    <a class="notice tone-info" href="{% url 'admin:bookings_lessonrequest_changelist' %}?q={{ account.email|urlencode }}">
      <i class="icon" aria-hidden="true">pending_actions</i>{{ pending_request_count|count_of:"lesson request" }} waiting for your answer
    </a>
  {% endif %}
  <div class="columns columns-equal">
    <div class="stack">
      <section>
        <div class="section-label"><h2>Students</h2><a class="text-link" href="{{ account|object_url:'add-student' }}">Add a student</a></div>
        <ul class="card rows">
          {% for student in students %}
            <li>
              <span class="avatar {% cycle 'tone-info' 'tone-primary' 'tone-success' %}" aria-hidden="true">{{ student.first_name|first|upper }}</span>
              <a class="row-text" href="{{ student|object_url:'edit' }}">
                <span class="row-title">{{ student }}</span>
                <span class="row-subtitle">{{ student.level }}{% if student.birth_year %} · born {{ student.birth_year }}{% endif %}{% if student.is_self %} · account holder{% endif %}</span>
              </a>
              <i class="icon muted" aria-hidden="true">chevron_right</i>
            </li>
          {% empty %}
            <li class="muted">Add a student so that this family can book.</li>
          {% endfor %}
        </ul>
      </section>
      {% include "office/families/bookings.html" with heading="Upcoming lessons" bookings=upcoming_bookings %}
      {% if past_bookings %}{% include "office/families/bookings.html" with heading="Recent lessons" bookings=past_bookings %}{% endif %}
    </div>
    <div class="stack">
      {% include "office/families/punch_cards.html" %}
      {% include "office/families/invoices.html" %}
      {% include "office/families/rental_cards.html" %}
      <section>
        <h2 class="section-label">Access to the app</h2>
        <div class="button-row">
          {% if account.status == "active" %}
            <a class="button" href="{{ account|object_url:'invite' }}"><i class="icon" aria-hidden="true">mail</i>Send invitation</a>
            <a class="button" href="{{ account|object_url:'deactivate' }}"><i class="icon" aria-hidden="true">block</i>Deactivate</a>
          {% else %}
            <a class="button" href="{{ account|object_url:'reactivate' }}"><i class="icon" aria-hidden="true">check_circle</i>Reactivate</a>
          {% endif %}
        </div>
      </section>
      {% show_history account %}
    </div>
  </div>
{% endblock %}
