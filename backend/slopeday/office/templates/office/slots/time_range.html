<span class="time-range"><span class="row-title">{{ slot.start|time:"H:i" }}</span> <span class="row-subtitle">{{ slot.end|time:"H:i" }}</span></span>
