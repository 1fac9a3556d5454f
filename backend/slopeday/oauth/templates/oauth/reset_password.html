{% extends "hosted/base.html" %}
{% block title %}Reset your password{% endblock %}
{% block content %}
  <h1>Reset your password</h1>
  <p>We’ll e-mail you a link to choose a new one.</p>
  <form method="post">
    {% include "hosted/form_fields.html" %}
    <button class="button">Send link</button>
  </form>
{% endblock %}
{% block links %}{% include "oauth/sign_in_link.html" %}{% endblock %}
