"""The effect of barriers and traffic signals on a rider who passes them."""

from typing import NamedTuple

from chimeway.routing.tags.access import Access, Tags, find_access


class Obstacle(NamedTuple):
    cost: float = 0
    delay_s: float = 0
    is_blocked: bool = False
    is_signal: bool = False


BLOCKED = Obstacle(is_blocked=True)
# A signalled junction is usually mapped as two or three signal nodes in a row.
SIGNAL = Obstacle(cost=20, delay_s=8, is_signal=True)
DISMOUNT = Obstacle(cost=80, delay_s=20)
GATE = Obstacle(cost=30, delay_s=8)
OBSTACLE_BY_BARRIER = {
    **dict.fromkeys(("gate", "wicket_gate", "cycle_barrier", "chain", "hampshire_gate", "log"), GATE),
    **dict.fromkeys(("lift_gate", "swing_gate", "cattle_grid", "chicane"), Obstacle(cost=10, delay_s=3)),
}
# Passable only with an explicit `bicycle` tag.
IMPASSABLE_BARRIERS = {
    *("kissing_gate", "stile", "turnstile", "full-height_turnstile"),
    *("fence", "wall", "retaining_wall", "hedge", "ditch", "debris"),
}


def get_obstacle(tags: Tags) -> Obstacle | None:
    if "barrier" in tags:
        return _get_barrier_obstacle(tags)
    if "traffic_signals" in (tags.get("highway"), tags.get("crossing")):
        return SIGNAL
    if tags.get("highway") == "elevator":
        return Obstacle(cost=300, delay_s=60)
    return None


def _get_barrier_obstacle(tags: Tags) -> Obstacle | None:
    barrier = tags["barrier"]
    bicycle_access = find_access(tags, "bicycle")
    access = bicycle_access or find_access(tags, "vehicle", "access")
    if access in (Access.FORBIDDEN, Access.PRIVATE):
        return BLOCKED
    if barrier in IMPASSABLE_BARRIERS or tags.get("locked") == "yes":
        return DISMOUNT if bicycle_access else BLOCKED
    return DISMOUNT if access is Access.DISMOUNT else OBSTACLE_BY_BARRIER.get(barrier)
