<form class="stack warn-unsaved-form" method="post" action="{{ request.path }}" novalidate autocomplete="off">
  {% csrf_token %}
  <section>
    <div class="section-label">
      <h2>Roster · {{ slot.booked }} of {{ slot.capacity }}</h2>
      <button class="text-link mark-rest-button" type="button" x-on:click="$dispatch('mark-rest-attended')">Mark the rest attended</button>
    </div>
    <div class="card rows">
      {% for form in forms %}{% include "office/roster/entry_form.html" with booking=form.booking %}{% endfor %}
    </div>
  </section>
  <div class="button-row form-buttons"><button class="button button-primary">Save roster</button></div>
</form>
