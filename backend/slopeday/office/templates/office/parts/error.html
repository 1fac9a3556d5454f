<p class="notice tone-danger" role="alert"><i class="icon" aria-hidden="true">error</i>{{ error }}</p>
