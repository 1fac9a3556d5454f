{# Each poll sends this input and replaces the element with new messages and the next cursor. #}
<li id="cursor" hidden x-init="readSequence = {{ read_sequence }}"><input type="hidden" name="sequence" value="{{ last_sequence }}"></li>
