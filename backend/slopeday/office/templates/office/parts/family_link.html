{% load office %}
<section>
  <h2 class="section-label">Family</h2>
  <ul class="card rows">
    <li>
      <span class="avatar tone-info" aria-hidden="true">{{ account.name|first|upper }}</span>
      <a class="row-text" href="{{ account|object_url }}">
        <span class="row-title">{{ account.name }}</span><span class="row-subtitle">{{ account.email }}</span>
      </a>
      <i class="icon muted" aria-hidden="true">chevron_right</i>
    </li>
  </ul>
</section>
