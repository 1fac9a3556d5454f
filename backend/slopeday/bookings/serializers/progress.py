from rest_framework import serializers

from slopeday.bookings.models.evaluation import MAX_SCORE, MIN_SCORE
from slopeday.bookings.selectors.progress import DatedScore, LevelProgress, Progress, SkillProgress
from slopeday.common.serializers import IdField


class LevelProgressSerializer(serializers.Serializer[LevelProgress]):
    code = serializers.CharField(source="level.code")
    name = serializers.CharField(source="level.name")
    description = serializers.CharField(source="level.description")
    isReached = serializers.BooleanField(source="is_reached")
    reachedOn = serializers.DateField(
        source="reached_on", allow_null=True, help_text="Null unless an evaluation set the level."
    )


class DatedScoreSerializer(serializers.Serializer[DatedScore]):
    bookingId = IdField(source="booking_id")
    date = serializers.DateField()
    score = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)


class SkillProgressSerializer(serializers.Serializer[SkillProgress]):
    name = serializers.CharField()
    scores = DatedScoreSerializer(many=True, help_text="Oldest first.")


class ProgressSerializer(serializers.Serializer[Progress]):
    studentId = IdField(source="student.pk")
    levelCode = serializers.CharField(source="student.level.code")
    attendedLessonCount = serializers.IntegerField(source="attended_lesson_count")
    attendedMinutes = serializers.IntegerField(source="attended_minutes")
    levels = LevelProgressSerializer(many=True)
    skills = SkillProgressSerializer(many=True)
