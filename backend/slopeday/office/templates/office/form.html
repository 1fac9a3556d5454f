{% extends "office/base.html" %}
{% load office %}

{% block extrahead %}{{ form.media }}{% endblock %}
{% block page_class %}page-narrow{% endblock %}

{% block content %}
  <form class="stack warn-unsaved-form" method="post" novalidate {% if form.is_multipart %}enctype="multipart/form-data"{% endif %}
        {% if submission_id %}x-on:submit="$el.ariaBusy = true" x-on:pageshow.window="$el.ariaBusy = false"{% endif %}>
    {% csrf_token %}
    <input type="hidden" name="submission_id" value="{{ submission_id }}" autocomplete="off">
    {% for field in form.hidden_fields %}{{ field }}{% endfor %}
    {% for error in form.non_field_errors %}
      {% include "office/parts/error.html" %}
    {% empty %}
      {% if form.errors or view.formset.total_error_count %}{% include "office/parts/error.html" with error="Nothing was saved. Check the marked fields." %}{% endif %}
    {% endfor %}
    {% with description=view.get_description %}
      {% if description %}<p class="{{ form.visible_fields|yesno:'muted,card padded' }}">{{ description }}</p>{% endif %}
    {% endwith %}
    {% block before_fields %}{% endblock %}
    {% block fields %}
      {% for heading, fields in form|fieldsets %}
        <section>
          {% if heading %}<h2 class="section-label">{{ heading }}</h2>{% endif %}
          <div class="card padded field-grid">
            {% for field in fields %}{% block field %}{% include "office/parts/field.html" %}{% endblock %}{% endfor %}
          </div>
        </section>
      {% endfor %}
    {% endblock %}
    {% block after_fields %}{% endblock %}
    {% block footer %}
      <div class="button-row form-buttons">
        {% block buttons %}
          <button class="button {{ view.is_destructive|yesno:'button-danger,button-primary' }}">{{ view.submit_label }}</button>
        {% endblock %}
        {% if back_url %}<a class="button" href="{{ back_url }}">Go back</a>{% endif %}
      </div>
    {% endblock %}
  </form>
{% endblock %}
