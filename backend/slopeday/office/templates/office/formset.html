{% extends "office/form.html" %}

{% block after_fields %}
  {% for error in view.formset.non_form_errors %}{% include "office/parts/error.html" %}{% endfor %}
  <section x-data="{ visibleRowCount: {{ view.get_visible_row_count }} }">
    {{ view.formset.management_form }}
    <h2 class="section-label">{{ view.formset_heading }}</h2>
    <div class="card rows">
      {% for row in view.formset %}
        <div class="field-row" role="group" aria-label="Row {{ forloop.counter }}" x-show="visibleRowCount >= {{ forloop.counter }}">
          {% for field in row %}{% include "office/parts/field.html" %}{% endfor %}
        </div>
      {% endfor %}
      <div x-show="visibleRowCount < {{ view.formset|length }}">
        <button class="button" type="button" x-on:click="visibleRowCount++"><i class="icon" aria-hidden="true">add</i>{{ view.add_row_label }}</button>
      </div>
    </div>
  </section>
{% endblock %}
