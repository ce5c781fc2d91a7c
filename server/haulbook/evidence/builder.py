from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import BinaryIO

from haulbook.core.clock import get_day_end, get_day_start
from haulbook.core.context import Context
from haulbook.evidence import pages
from haulbook.evidence.archive import MANIFEST_NAME, Archive, open_archive
from haulbook.evidence.models import EvidenceExport
from haulbook.evidence.photos import PHOTOS_CSV_NAME, PhotoExporter
from haulbook.evidence.records import Record, Section, Week, format_day, format_instant
from haulbook.evidence.sections.defects import DEFECTS
from haulbook.evidence.sections.diaries import DIARIES
from haulbook.evidence.sections.inspections import INSPECTIONS
from haulbook.evidence.sections.reports import REPORTS
from haulbook.evidence.sections.services import SERVICES

SECTIONS = (INSPECTIONS, DEFECTS, SERVICES, DIARIES, REPORTS)


@dataclass(frozen=True)
class EvidenceSummary:
    record_count: int
    pending_photo_count: int


def write_evidence(
    context: Context,
    export: EvidenceExport,
    output: BinaryIO,
    *,
    on_progress: Callable[[int], None],
) -> EvidenceSummary:
    """Write the ZIP to `output`, calling `on_progress` with a percentage before each week."""
    time_zone = context.operator.timezone
    weeks = _list_weeks(export, time_zone)
    record_counts: dict[Section, dict[Week, int]] = {section: {} for section in SECTIONS}
    with open_archive(output) as archive:
        photos = PhotoExporter(context, archive)
        for index, week in enumerate(weeks):
            on_progress(100 * index // len(weeks))
            for section in SECTIONS:
                if record_count := _write_page(context, archive, photos, section, week):
                    record_counts[section][week] = record_count

        index_page = pages.render_index(
            operator_name=context.operator.name,
            fields={
                "From": format_day(export.from_day),
                "To": format_day(export.to_day),
                "Time zone": time_zone,
                "Requested by": export.requested_by_name,
                "Built": format_instant(context.now, time_zone),
                "Photos pending or missing": photos.pending_count,
            },
            section_cards=[
                pages.render_section_card(
                    section, record_counts[section], _list_csv_names(archive, section)
                )
                for section in SECTIONS
            ],
            file_names=[*filter(archive.has_text_file, [PHOTOS_CSV_NAME]), MANIFEST_NAME],
        )
        archive.append_text(pages.INDEX_NAME, index_page)
        archive.append_text(pages.STYLESHEET_NAME, pages.read_stylesheet())
    return EvidenceSummary(
        record_count=sum(sum(counts.values()) for counts in record_counts.values()),
        pending_photo_count=photos.pending_count,
    )


def _list_weeks(export: EvidenceExport, time_zone: str) -> list[Week]:
    weeks = []
    for offset in range(0, (export.to_day - export.from_day).days + 1, 7):
        from_day = export.from_day + timedelta(days=offset)
        to_day = min(from_day + timedelta(days=6), export.to_day)
        start, end = get_day_start(from_day, time_zone), get_day_end(to_day, time_zone)
        weeks.append(Week(from_day, to_day, start, end, is_first=offset == 0))
    return weeks


def _write_page(
    context: Context, archive: Archive, photos: PhotoExporter, section: Section, week: Week
) -> int:
    """Write one week of `section`, and return its record count. An empty week has no page."""
    page_name = pages.get_page_name(section, week)
    record_count = 0
    for record in section.iterate_records(context, week):
        if record_count == 0:
            archive.append_text(
                page_name, pages.render_page_start(context.operator.name, section, week)
            )
        archive.append_text(page_name, pages.render_record(record, photos.export_photos(record)))
        _write_csv_rows(archive, section, record, page_name)
        record_count += 1
    if record_count:
        archive.append_text(page_name, pages.DOCUMENT_END)
    return record_count


def _write_csv_rows(archive: Archive, section: Section, record: Record, page_name: str) -> None:
    archive.append_csv_row(
        f"csv/{section.name}.csv",
        {**record.fields, "Status": record.status, "Page": page_name, "Record ID": record.id},
    )
    for row in record.details:
        archive.append_csv_row(
            f"csv/{section.details_name}.csv",
            {"Record": record.title, **row, "Record ID": record.id},
        )


def _list_csv_names(archive: Archive, section: Section) -> list[str]:
    names = [f"csv/{name}.csv" for name in (section.name, section.details_name) if name]
    return [name for name in names if archive.has_text_file(name)]
