<span class="date-tile"><span class="row-subtitle">{{ day|date:"D" }}</span> <span class="row-title">{{ day|date:"j M" }}</span></span>
