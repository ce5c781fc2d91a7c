from collections import defaultdict

from haulbook.core.context import Context
from haulbook.core.scoping import select_visible
from haulbook.imports.cells import normalize_address, normalize_name
from haulbook.sites.models import Site


class SiteIndex:
    """The saved sites that have a position, by address."""

    def __init__(self, context: Context) -> None:
        statement = (
            select_visible(context, Site).where(Site.lat.is_not(None)).order_by(Site.site_name)
        )
        self._sites_by_address: dict[str, list[Site]] = defaultdict(list)
        for site in context.session.scalars(statement):
            self._sites_by_address[normalize_address(site.address)].append(site)

    def find_site(self, *, site_name: str, address: str) -> Site | None:
        """Several sites can share an address, each with its own gate, so the name breaks a tie."""
        sites = self._sites_by_address.get(normalize_address(address), [])
        name = normalize_name(site_name)
        return min(sites, key=lambda site: normalize_name(site.site_name) != name, default=None)
