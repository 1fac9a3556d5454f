"""Which notifications an account sees, is alerted to and receives by e-mail."""

from dataclasses import dataclass
from enum import Enum, auto

from slopeday.accounts.models import Account, AccountStatus
from slopeday.centers.models import Center, Feature
from slopeday.notifications.models import Notification
from slopeday.notifications.models import NotificationCategory as Category
from slopeday.notifications.models import NotificationKind as Kind


class EmailRule(Enum):
    NEVER = auto()
    ALWAYS = auto()
    IF_ENABLED = auto()
    IF_ENABLED_AND_UNREAD = auto()


@dataclass(frozen=True)
class Policy:
    category: Category
    email_rule: EmailRule
    required_feature: Feature | None = None


POLICIES: dict[str, Policy] = {
    Kind.REMINDER: Policy(Category.LESSONS, EmailRule.NEVER),
    Kind.EVALUATION_RECORDED: Policy(Category.LESSONS, EmailRule.NEVER, Feature.LESSONS),
    Kind.BOOKING_CREATED: Policy(Category.BOOKINGS, EmailRule.NEVER),
    Kind.BOOKING_CHANGED: Policy(Category.BOOKINGS, EmailRule.ALWAYS),
    Kind.BOOKING_CANCELLED: Policy(Category.BOOKINGS, EmailRule.ALWAYS),
    Kind.REQUEST_ACCEPTED: Policy(Category.BOOKINGS, EmailRule.IF_ENABLED),
    Kind.REQUEST_DECLINED: Policy(Category.BOOKINGS, EmailRule.IF_ENABLED),
    Kind.WAITLIST_OFFERED: Policy(Category.BOOKINGS, EmailRule.IF_ENABLED, Feature.BOOKING),
    Kind.INVOICE_ISSUED: Policy(Category.PAYMENTS, EmailRule.IF_ENABLED, Feature.INVOICES),
    Kind.INVOICE_OVERDUE: Policy(Category.PAYMENTS, EmailRule.IF_ENABLED, Feature.INVOICES),
    Kind.PAYMENT_RECEIVED: Policy(Category.PAYMENTS, EmailRule.IF_ENABLED, Feature.INVOICES),
    Kind.MESSAGE_RECEIVED: Policy(Category.MESSAGES, EmailRule.IF_ENABLED_AND_UNREAD, Feature.CHAT),
}


def get_hidden_kinds(center: Center) -> list[str]:
    return [
        kind
        for kind, policy in POLICIES.items()
        if policy.required_feature and not center.has_feature(policy.required_feature)
    ]


def is_category_enabled(account: Account, category: Category) -> bool:
    return {
        Category.LESSONS: account.notify_lessons,
        Category.BOOKINGS: account.notify_bookings,
        Category.PAYMENTS: account.notify_payments,
        Category.MESSAGES: account.notify_messages,
    }[category]


def is_visible(notification: Notification) -> bool:
    account = notification.account
    is_active = account.status == AccountStatus.ACTIVE
    return is_active and notification.kind not in get_hidden_kinds(account.center)


def should_alert(notification: Notification) -> bool:
    """Return whether a phone displays `notification`, besides listing it in the inbox."""
    return _is_enabled(notification) and notification.read_at is None


def should_email(notification: Notification) -> bool:
    match POLICIES[notification.kind].email_rule:
        case EmailRule.NEVER:
            return False
        case EmailRule.ALWAYS:
            return is_visible(notification)
        case EmailRule.IF_ENABLED:
            return _is_enabled(notification)
        case EmailRule.IF_ENABLED_AND_UNREAD:
            return should_alert(notification)


def _is_enabled(notification: Notification) -> bool:
    category = POLICIES[notification.kind].category
    return is_visible(notification) and is_category_enabled(notification.account, category)
