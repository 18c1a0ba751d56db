"""Turn restrictions that apply to bicycles."""

from typing import NamedTuple

from osmium.osm import Relation


class Restriction(NamedTuple):
    """Has either `via_node_id` or `via_way_ids`."""

    is_mandatory: bool
    from_way_ids: list[int]
    via_node_id: int | None
    via_way_ids: list[int]
    to_way_ids: list[int]


def parse_restriction(relation: Relation) -> Restriction | None:
    tags = relation.tags
    if tags.get("type") not in ("restriction", "restriction:bicycle"):
        return None
    exempt_vehicles = {value.strip() for value in (tags.get("except") or "").split(";")}
    value = tags.get("restriction:bicycle") or tags.get("restriction") or ""
    if "bicycle" in exempt_vehicles or not value.startswith(("no_", "only_")) or value.endswith("_on_red"):
        return None

    def list_members(role: str, member_type: str) -> list[int]:
        return [
            member.ref for member in relation.members if (member.role, member.type) == (role, member_type)
        ]

    return Restriction(
        is_mandatory=value.startswith("only_"),
        from_way_ids=list_members("from", "w"),
        via_node_id=next(iter(list_members("via", "n")), None),
        via_way_ids=list_members("via", "w"),
        to_way_ids=list_members("to", "w"),
    )
