{% include "office/parts/date_picker.html" with label=title name=spec.parameter_name day=spec.get_date request=spec.request %}
