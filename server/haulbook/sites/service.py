from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from haulbook.audit.service import record_audit_entry
from haulbook.core.context import Context
from haulbook.core.pagination import fetch_page
from haulbook.core.scoping import get_visible, select_visible
from haulbook.events.service import queue_change
from haulbook.sites import schemas
from haulbook.sites.models import Site


def save_site(context: Context, details: schemas.SiteInput) -> Site:
    """Create a site, or update the one with the same name and address, ignoring case."""
    values = details.model_dump(include=set(schemas.SiteInput.model_fields))
    site = context.session.scalars(
        insert(Site)
        .values(**values, operator_id=context.operator.id)
        .on_conflict_do_update(index_elements=[Site.operator_id, Site.search_text], set_=values)
        .returning(Site)
        .execution_options(populate_existing=True)
    ).one()
    record_audit_entry(context, "site.saved", site, details={"siteName": site.site_name})
    queue_change(context, "sites")
    return site


def delete_site(context: Context, site_id: UUID) -> None:
    site = get_visible(context, Site, site_id)
    record_audit_entry(context, "site.deleted", site, details={"siteName": site.site_name})
    context.session.delete(site)
    queue_change(context, "sites")


def list_sites(context: Context, query: schemas.SiteQuery) -> schemas.SitePage:
    statement = select_visible(context, Site)
    for word in (query.search or "").split():
        statement = statement.where(Site.search_text.icontains(word, autoescape=True))
    sites, cursor = fetch_page(
        context.session, statement, query, sort_key=[Site.site_name, Site.id]
    )
    return schemas.SitePage.model_validate({"items": sites, "next_cursor": cursor})
