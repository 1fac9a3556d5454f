from django import forms

from slopeday.accounts.models import StaffUser


class StaffInvitationForm(forms.ModelForm[StaffUser]):
    class Meta:
        model = StaffUser
        fields = ["first_name", "last_name", "email"]
        help_texts = {"first_name": "Families see the first name on replies."}
        error_messages = {"email": {"unique": "This address is already used for a staff sign-in."}}


class StaffEditForm(StaffInvitationForm):
    class Meta(StaffInvitationForm.Meta):
        fields = [*StaffInvitationForm.Meta.fields, "is_active"]
        labels = {"is_active": "Can sign in to the back office"}
