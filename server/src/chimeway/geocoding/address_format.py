"""Writes addresses in the order of their country."""

from chimeway.geocoding.extract import Address
from chimeway.geocoding.text import join_address

# ISO 3166-1 codes. Other countries, and an unknown one, get `Torstraße 10, 10119 Berlin`.
POSTCODE_LAST_COUNTRIES = frozenset(
    {"AU", "CA", "GB", "GG", "IE", "IM", "IN", "JE", "LK", "MT", "NG", "NZ", "SG", "TH", "US", "VN", "ZA"}
)
NUMBER_FIRST_COUNTRIES = POSTCODE_LAST_COUNTRIES | {"DZ", "FR", "LU", "MA", "MC", "MY", "PH", "TN"}


def format_street_line(address: Address) -> str:
    if not address.street:
        return ""
    if address.country in NUMBER_FIRST_COUNTRIES:
        return f"{address.house_number} {address.street}".strip()
    return f"{address.street} {address.house_number}".strip()


def format_locality(address: Address) -> str:
    district = "" if address.district == address.town else address.district
    if address.country in POSTCODE_LAST_COUNTRIES:
        return join_address(district, f"{address.town} {address.postcode}".strip())
    return join_address(district, f"{address.postcode} {address.town}".strip())
