from typing import Any

from rest_framework import serializers

from slopeday.accounts.models import Account, AccountStatus, Student
from slopeday.centers.models import Level
from slopeday.centers.serializers import CenterSerializer
from slopeday.common.serializers import IdField


class StudentQuerySerializer(serializers.Serializer[Any]):
    studentId = IdField(source="student_id")


class AccountSerializer(serializers.Serializer[Account]):
    id = IdField()
    centerId = IdField(source="center_id")
    email = serializers.CharField()
    name = serializers.CharField()
    phone = serializers.CharField()
    status = serializers.ChoiceField(AccountStatus.choices)


class StudentSerializer(serializers.Serializer[Student]):
    id = IdField()
    accountId = IdField(source="account_id")
    firstName = serializers.CharField(source="first_name")
    birthYear = serializers.IntegerField(source="birth_year", allow_null=True)
    levelCode = serializers.CharField(source="level.code")
    levelName = serializers.CharField(source="level.name")
    isSelf = serializers.BooleanField(source="is_self")


class LevelSerializer(serializers.Serializer[Level]):
    code = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()


class MeSerializer(serializers.Serializer[Any]):
    account = AccountSerializer()
    students = StudentSerializer(many=True)
    center = CenterSerializer()
    levels = LevelSerializer(many=True)
