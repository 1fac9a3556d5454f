<form class="composer warn-unsaved-form" method="post" enctype="multipart/form-data"
      x-data="{ file: null, isSending: false, get isTooLarge() { return this.file?.size > {{ max_file_bytes }} } }"
      x-on:submit="isSending = true">
  {% csrf_token %}
  <input type="hidden" name="submission_id" value="{{ submission_id }}" autocomplete="off">
  <div class="button-row composer-file" x-show="file">
    <button class="chip" type="button" aria-label="Remove the file" x-on:click="file = null; $refs.file.value = ''">
      <span x-text="file?.name"></span><i class="icon" aria-hidden="true">close</i>
    </button>
    <span class="field-error" role="alert" x-show="isTooLarge">{{ too_large_message }}</span>
    <span class="muted" role="status" x-show="isSending">Sending…</span>
  </div>
  <input type="file" name="file" accept="image/jpeg,image/png,image/webp,video/mp4,video/quicktime" hidden x-ref="file" x-on:input="file = $el.files[0]">
  <button class="icon-button" type="button" aria-label="Add a photo or video" x-on:click="$refs.file.click()"><i class="icon" aria-hidden="true">photo_camera</i></button>
  <textarea name="text" rows="1" maxlength="{{ form.text.field.max_length }}" aria-label="Your reply" placeholder="Message {{ account.name }}"
            x-on:keydown.ctrl.enter="$refs.send.click()" x-on:keydown.meta.enter="$refs.send.click()">{{ form.text.value|default:"" }}</textarea>
  <button class="icon-button button-primary" aria-label="Send" x-ref="send" x-bind:disabled="isSending || isTooLarge"><i class="icon" aria-hidden="true">arrow_upward</i></button>
</form>
