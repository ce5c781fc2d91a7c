"""The export's HTML, which needs no script or network. `_escape_cell` escapes every value."""

import html
from collections.abc import Iterable, Sequence
from importlib.resources import files

from haulbook.core.csv_export import Cell
from haulbook.core.signatures import Signature, render_signature_svg
from haulbook.evidence.photos import ExportedPhoto
from haulbook.evidence.records import Record, Row, Section, Week, format_day

INDEX_NAME = "index.html"
STYLESHEET_NAME = "style.css"
DOCUMENT_END = "</main></body></html>\n"
# Longer values take a whole line of the field grid.
MAX_SHORT_FIELD_LENGTH = 40


def read_stylesheet() -> str:
    return files("haulbook.evidence").joinpath(STYLESHEET_NAME).read_text(encoding="utf-8")


def get_page_name(section: Section, week: Week) -> str:
    return f"{section.name}/{week.from_day}.html"


def render_index(
    *, operator_name: str, fields: Row, section_cards: Sequence[str], file_names: Sequence[str]
) -> str:
    return (
        _render_document_start(operator_name, "Audit evidence", root_path="")
        + f"<section>{_render_fields(fields)}</section>"
        + "".join(section_cards)
        + "<section><h2>Checking these files</h2>"
        "<p>The manifest holds the SHA-256 of every other file. "
        "Keep the files together, so that links and photos work.</p>"
        f"{_render_file_links(file_names)}</section>"
        "<p>Exported from Haulbook, which holds no accreditation and does not grant one.</p>"
        + DOCUMENT_END
    )


def render_section_card(
    section: Section, record_counts: dict[Week, int], csv_names: Sequence[str]
) -> str:
    links = "".join(
        f'<a href="{_escape_cell(get_page_name(section, week))}">'
        f"{_format_week(week)}<small>{_format_record_count(count)}</small></a>"
        for week, count in record_counts.items()
    )
    return (
        f"<section><h2>{_escape_cell(section.title)} "
        f'<span class="badge">{_format_record_count(sum(record_counts.values()))}</span></h2>'
        f"<p>{_escape_cell(section.description)}</p><nav>{links}</nav>"
        f"{_render_file_links(csv_names)}</section>"
    )


def render_page_start(operator_name: str, section: Section, week: Week) -> str:
    title = f"{section.title}, {_format_week(week)}"
    return (
        _render_document_start(operator_name, title, root_path="../")
        + f'<p><a href="../{INDEX_NAME}">All evidence</a> · {_escape_cell(section.description)}</p>'
    )


def render_record(record: Record, photos: Sequence[tuple[str, ExportedPhoto]]) -> str:
    figures = [
        *(
            _render_figure(render_signature_svg(Signature.model_validate(signature)), caption)
            for caption, signature in record.signatures
        ),
        *(_render_figure(_render_photo(photo, caption), caption) for caption, photo in photos),
    ]
    return (
        f'<section id="{_escape_cell(record.id)}"><h2>{_escape_cell(record.title)} '
        f'<span class="badge {record.tone}">{_escape_cell(record.status)}</span></h2>'
        f"{_render_fields(record.fields)}{_render_table(record.details)}"
        f'<div class="figures">{"".join(figures)}</div></section>\n'
    )


def _render_document_start(operator_name: str, title: str, *, root_path: str) -> str:
    return (
        '<!doctype html><html lang="en-AU"><head><meta charset="utf-8">'
        '<meta name="viewport" content="width=device-width, initial-scale=1">'
        f"<title>{_escape_cell(title)} · {_escape_cell(operator_name)}</title>"
        f'<link rel="stylesheet" href="{root_path}{STYLESHEET_NAME}"></head><body>'
        f"<header><p>{_escape_cell(operator_name)}</p><h1>{_escape_cell(title)}</h1></header><main>"
    )


def _render_fields(fields: Row) -> str:
    items = (
        ('<div class="wide">' if len(str(value)) > MAX_SHORT_FIELD_LENGTH else "<div>")
        + f"<dt>{_escape_cell(label)}</dt><dd>{_escape_cell(value)}</dd></div>"
        for label, value in fields.items()
        if _has_value(value)
    )
    return f"<dl>{''.join(items)}</dl>"


def _render_table(rows: Sequence[Row]) -> str:
    if not rows:
        return ""
    columns = [column for column in rows[0] if any(_has_value(row[column]) for row in rows)]
    body = "".join(_render_row("td", (row[column] for column in columns)) for row in rows)
    return (
        f'<div class="table"><table><thead>{_render_row("th", columns)}</thead>'
        f"<tbody>{body}</tbody></table></div>"
    )


def _render_row(tag: str, cells: Iterable[Cell]) -> str:
    return "<tr>" + "".join(f"<{tag}>{_escape_cell(cell)}</{tag}>" for cell in cells) + "</tr>"


def _render_photo(photo: ExportedPhoto, caption: str) -> str:
    if photo.path is None:
        return f'<div class="pending">{_escape_cell(photo.status)}</div>'
    url = _escape_cell(f"../{photo.path}")
    return f'<a href="{url}"><img src="{url}" alt="Photo: {_escape_cell(caption)}"></a>'


def _render_figure(content_html: str, caption: str) -> str:
    return f"<figure>{content_html}<figcaption>{_escape_cell(caption)}</figcaption></figure>"


def _render_file_links(names: Sequence[str]) -> str:
    links = [f'<a href="{_escape_cell(name)}">{_escape_cell(name)}</a>' for name in names]
    return f'<p class="files">{" · ".join(links)}</p>' if links else ""


def _format_week(week: Week) -> str:
    if week.from_day == week.to_day:
        return f"{format_day(week.from_day)}"
    return f"{format_day(week.from_day)} to {format_day(week.to_day)}"


def _format_record_count(count: int) -> str:
    return "1 record" if count == 1 else f"{count:,} records"


def _has_value(value: Cell) -> bool:
    return value not in (None, "")


def _escape_cell(value: Cell) -> str:
    return "" if value is None else html.escape(str(value))
