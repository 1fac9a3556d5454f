from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from slopeday.centers.models import Level
from slopeday.office.base.forms import CenterModelForm

MAX_SKILL_COUNT = 12
MAX_SKILL_LENGTH = 60


class SkillsField(forms.Field):
    """A list of distinct names, entered one on each line."""

    widget = forms.Textarea

    def prepare_value(self, value: Any) -> Any:
        return "\n".join(value) if isinstance(value, list) else value

    def to_python(self, value: str | None) -> list[str]:
        lines = (line.strip() for line in (value or "").splitlines())
        skills = list(dict.fromkeys(filter(None, lines)))
        if len(skills) > MAX_SKILL_COUNT:
            raise ValidationError(f"Enter at most {MAX_SKILL_COUNT} skills.")
        if any(len(skill) > MAX_SKILL_LENGTH for skill in skills):
            raise ValidationError(f"Keep each skill to {MAX_SKILL_LENGTH} characters.")
        return skills


class LevelForm(CenterModelForm[Level]):
    skills = SkillsField(
        required=False, help_text="One on each line. An evaluation scores each from 1 to 5."
    )

    class Meta:
        model = Level
        fields = ["name", "description", "skills"]

    def clean_name(self) -> str:
        name: str = self.cleaned_data["name"]
        if self.center.levels.filter(name=name).exclude(pk=self.instance.pk).exists():
            raise ValidationError("You already have a level with this name.")
        return name
