{% load office %}
{% for error in form.file.errors %}{% include "office/parts/error.html" %}{% endfor %}
{% if form.needs_encoding %}
  {# The import button goes until the preview shows the names in the newly chosen encoding. #}
  <div class="card padded" x-on:input="$refs.submit?.remove()">{% include "office/parts/field.html" with field=form.encoding %}</div>
  {% if plan.non_ascii_names %}
    <p class="notice tone-warning">
      <i class="icon" aria-hidden="true">spellcheck</i>
      <span>If a name here is misspelled, choose another alphabet: <strong>{{ plan.non_ascii_names|slice:":50"|join:" · " }}</strong></span>
    </p>
  {% endif %}
{% endif %}
{% if table.ignored_headings %}
  <p class="notice tone-warning"><i class="icon" aria-hidden="true">info</i>These columns are left out: {{ table.ignored_headings|join:", " }}.</p>
{% endif %}
{% if plan.errors %}
  <p class="notice tone-danger" role="alert">
    <i class="icon" aria-hidden="true">error</i>{{ plan.errors|length|count_of:"problem" }} to fix. Correct the file, then choose it again.
  </p>
  <div class="card">
    <table class="data-table">
      <thead><tr><th>Row</th><th>Problem{% if plan.errors|length > 200 %} (the first 200){% endif %}</th></tr></thead>
      <tbody>
        {% for error in plan.errors|slice:":200" %}
          <tr><td><span class="row-title">{{ error.row_number }}</span></td><td>{{ error.message }}</td></tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% elif plan.families %}
  <p class="notice tone-success" role="status">
    <i class="icon" aria-hidden="true">check_circle</i>
    Ready to add {{ additions }}.
    {% if plan.skipped_student_count %}{{ plan.skipped_student_count|count_of:"student" }} that you already have or listed twice will be skipped.{% endif %}
  </p>
  <div class="card">
    <table class="data-table">
      <thead><tr><th>Family{% if plan.families|length > 10 %} (the first 10){% endif %}</th><th>Phone</th><th>New students</th></tr></thead>
      <tbody>
        {% for family in plan.families|slice:":10" %}
          <tr>
            <td>
              <span class="row-title">{{ family.account.name }}</span>
              <span class="row-subtitle">{{ family.account.email }}{% if family.account.pk %} · already here{% endif %}</span>
            </td>
            <td class="nowrap">{{ family.account.phone|default:"–" }}</td>
            <td>
              {% for student in family.new_students %}
                <p>{{ student }} <span class="muted nowrap">{{ student.level }}{% if student.birth_year %} · {{ student.birth_year }}{% endif %}</span></p>
              {% empty %}–{% endfor %}
            </td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
  {% include "office/parts/field.html" with field=form.send_invitations %}
  <div class="button-row" x-ref="submit"><button class="button button-primary">Import {{ additions }}</button></div>
{% elif plan %}
  <p class="notice tone-info" role="status"><i class="icon" aria-hidden="true">info</i>You already have every family and student in this file.</p>
{% endif %}
