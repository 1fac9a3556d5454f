from slopeday.accounts.models.account import Account, AccountStatus, Student
from slopeday.accounts.models.attempt_counter import AttemptCounter
from slopeday.accounts.models.device_session import DeviceSession
from slopeday.accounts.models.staff_user import StaffUser

__all__ = ["Account", "AccountStatus", "AttemptCounter", "DeviceSession", "StaffUser", "Student"]
