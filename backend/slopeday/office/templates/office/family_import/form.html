{% extends "office/form.html" %}

{% block fields %}
  {# Clearing the input first lets the same file, once corrected, trigger a new preview. #}
  {# Clearing the preview discards the encoding that was chosen for the previous file. #}
  <div class="card padded" x-on:click="if ($event.target.type === 'file') { $event.target.value = ''; $refs.preview.replaceChildren() }"
       x-on:input.capture="$refs.preview.replaceChildren()"
       hx-post="{% url 'admin:import_preview' %}" hx-trigger="input, input[target.name === 'encoding'] from:#preview"
       hx-encoding="multipart/form-data" hx-target="#preview" hx-indicator="#preview-status" hx-sync="this:replace">
    {% include "office/parts/field.html" with field=form.file %}
  </div>
  <p class="notice tone-info request-status" id="preview-status" role="status">Checking your file…</p>
  <div class="stack" id="preview" x-ref="preview"></div>
{% endblock %}

{% block footer %}
  <section>
    <div class="section-label">
      <h2>One row for each student</h2>
      <a class="text-link" href="{% url 'admin:xlsx_template' %}" download>Excel template</a>
      <a class="text-link" href="{% url 'admin:csv_template' %}" download>CSV template</a>
    </div>
    <div class="card">
      <table class="data-table">
        <thead><tr><th>Column</th><th>What goes in it</th></tr></thead>
        <tbody>
          {% for column in columns %}
            <tr><td><span class="row-title">{{ column.heading }}</span></td><td>{{ column.description }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  </section>
{% endblock %}
