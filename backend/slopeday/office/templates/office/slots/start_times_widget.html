<div class="start-times" x-data="{ times: {{ widget.value }} }">
  <template x-for="(time, index) in times">
    <div class="field">
      <input type="time" name="{{ widget.name }}" x-model="times[index]" x-bind:id="index ? null : '{{ widget.attrs.id }}'" x-bind:aria-label="`Start time ${index + 1}`">
      <button class="icon-button" type="button" x-show="times.length > 1" x-on:click="times.splice(index, 1)" x-bind:aria-label="`Remove time ${index + 1}`">
        <i class="icon" aria-hidden="true">close</i>
      </button>
    </div>
  </template>
  <button class="button" type="button" x-on:click="times.push('')"><i class="icon" aria-hidden="true">add</i>Add a time</button>
</div>
