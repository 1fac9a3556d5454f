from django.db.models import Model, ProtectedError

from slopeday.common.errors import ErrorCode, ServiceError


def delete_unused_row(*, instance: Model) -> None:
    """Delete a row that was entered by mistake. Refuses if a protected foreign key names it."""
    try:
        type(instance)._default_manager.filter(pk=instance.pk).delete()
    except ProtectedError as error:
        detail = f"{instance._meta.label} {instance.pk} is referenced by other rows."
        raise ServiceError(ErrorCode.INVALID_STATE, detail) from error
