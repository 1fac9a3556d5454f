from typing import TypedDict

from django.db import models

from slopeday.bookings.models.booking import Booking
from slopeday.centers.models import Level

MIN_SCORE = 1
MAX_SCORE = 5
MAX_COMMENT_LENGTH = 2000


class SkillScore(TypedDict):
    name: str
    score: int


class Evaluation(models.Model):
    booking = models.OneToOneField(Booking, models.CASCADE, related_name="evaluation")
    # A list of SkillScore.
    skills = models.JSONField(default=list, blank=True)
    comment = models.TextField(max_length=MAX_COMMENT_LENGTH, blank=True)
    # The student's level before this lesson.
    previous_level = models.ForeignKey(Level, models.PROTECT, related_name="+")
    new_level = models.ForeignKey(Level, models.PROTECT, null=True, blank=True, related_name="+")

    def __str__(self) -> str:
        return f"Evaluation of booking {self.booking_id}"

    @property
    def resulting_level_id(self) -> int:
        return self.new_level_id or self.previous_level_id

    @property
    def is_level_raised(self) -> bool:
        return self.new_level is not None and self.new_level.position > self.previous_level.position
