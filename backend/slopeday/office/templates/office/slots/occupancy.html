<span class="occupancy">
  {% if not slot.cancelled_at %}
    <span class="row-subtitle"><b>{{ slot.booked }}</b> of {{ slot.capacity }}</span>
    <progress value="{{ slot.booked }}" max="{{ slot.capacity }}" aria-hidden="true"></progress>
  {% endif %}
</span>
