from django.db.models import Max

from slopeday.centers.models import Center, Level
from slopeday.common.transactions import lock_row, run_in_transaction
from slopeday.office.base.slugs import build_unique_slug


@run_in_transaction
def create_level(*, center: Center, name: str, description: str, skills: list[str]) -> Level:
    """Add a level above the center's highest one."""
    lock_row(Center, center.pk)
    last_position = center.levels.aggregate(position=Max("position", default=0))["position"]
    return center.levels.create(
        code=build_unique_slug(name, queryset=center.levels.all(), field_name="code"),
        name=name,
        description=description,
        skills=skills,
        position=last_position + 1,
    )


@run_in_transaction
def move_level(*, level: Level, offset: int) -> None:
    """Move `level` by `offset` in its center's order, stopping at either end."""
    levels = list(lock_row(Center, level.center_id).levels.all())
    index = levels.index(level)
    levels.insert(max(index + offset, 0), levels.pop(index))
    for position, ordered_level in enumerate(levels, start=1):
        ordered_level.position = position
    Level.objects.bulk_update(levels, ["position"])
