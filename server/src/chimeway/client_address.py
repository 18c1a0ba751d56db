"""Identifies a client for rate limits."""

from functools import lru_cache
from ipaddress import IPv6Address, IPv6Network, ip_address

from starlette.types import Scope

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(scope: Scope) -> str:
    """Return the client's IPv4 address, or its IPv6 /64, within which one subscriber picks any address."""
    client = scope.get("client")
    return _convert_host_to_key(client[0]) if client else "unknown"


@lru_cache(maxsize=4096)
def _convert_host_to_key(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return host
