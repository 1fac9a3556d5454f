{% load office %}
{% if center.last_sign_in %}
  <span class="badge tone-success">Active</span>
{% else %}
  <span class="button-row">
    <span class="badge tone-info">Invited</span>
    <a class="text-link" href="{{ center|object_url:'invite' }}">Invite again</a>
  </span>
{% endif %}
