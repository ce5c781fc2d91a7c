from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from dev.server.seed.delivery_photos import build_photo_reference
from dev.server.seed.demo import Demo
from dev.server.seed.photos import draw_defect_photo
from dev.server.sites import METRO_SITES
from haulbook.core.context import open_user_context
from haulbook.reports.models import ReportStatus, ReportType
from haulbook.reports.schemas import ReportCreate, ReportUpdate
from haulbook.reports.service import advance_report, submit_report
from haulbook.sites.schemas import SiteInput
from haulbook.uploads.service import store_photo


@dataclass(frozen=True)
class DemoReport:
    driver_name: str
    # 1 is the driver's latest closed shift.
    shifts_ago: int
    type: ReportType
    site: SiteInput
    description: str
    # A checklist item that draw_defect_photo can draw.
    photo_subject: str | None = None
    notice_no: str | None = None
    amount: Decimal | None = None
    # The manager's note on review, then on closing.
    notes: tuple[str, ...] = ()


REPORTS = [
    DemoReport(
        "Aisha Rahman",
        1,
        ReportType.DAMAGE,
        METRO_SITES[2],
        "Clipped the gate post with the left mirror on the way out. The housing is scuffed.",
        photo_subject="mirrors",
    ),
    DemoReport(
        "Tom Walker",
        1,
        ReportType.INFRINGEMENT,
        METRO_SITES[4],
        "Parking fine. The dock was full, so I unloaded from the street.",
        notice_no="7204418836",
        amount=Decimal("320.00"),
    ),
    DemoReport(
        "Mia Nguyen",
        3,
        ReportType.INCIDENT,
        METRO_SITES[7],
        "A car cut in at the lights and I braked hard. No contact and nobody hurt. "
        "I pulled over and checked the straps.",
        notes=("Spoke to Mia. Checking the dash camera footage.",),
    ),
    DemoReport(
        "Sam Ricci",
        4,
        ReportType.INFRINGEMENT,
        METRO_SITES[5],
        "Stopped for a roadside check. The rear number plate was covered in mud.",
        notice_no="4093377120",
        amount=Decimal("514.00"),
        notes=("Notice received. Due in 28 days.",),
    ),
    DemoReport(
        "Tom Walker",
        8,
        ReportType.DAMAGE,
        METRO_SITES[0],
        "The customer’s forklift backed into the tail light surround while unloading.",
        photo_subject="lights",
        notes=("Sent the photo to the customer.", "The customer paid for the repair."),
    ),
    DemoReport(
        "Priya Shah",
        11,
        ReportType.INCIDENT,
        METRO_SITES[3],
        "Slipped on the wet dock step. Sore wrist, but I finished the run.",
        notes=("Priya saw the doctor. No time off needed.", "The site has fitted grip tape."),
    ),
]


def seed_reports(demo: Demo) -> None:
    for report in REPORTS:
        _seed_report(demo, report)


def _seed_report(demo: Demo, report: DemoReport) -> None:
    driver = next(each for each in demo.drivers if each.profile.name == report.driver_name)
    shift = [each for each in driver.shifts if each.closed_at][-report.shifts_ago]
    photos = [draw_defect_photo(report.photo_subject)] if report.photo_subject else []
    account = ReportCreate(
        id=uuid4(),
        type=report.type,
        vehicle_id=driver.vehicles[0].id,
        occurred_at=shift.planned_start + timedelta(hours=3, minutes=17),
        description=report.description,
        location=report.site.address,
        lat=report.site.lat,
        lng=report.site.lng,
        photos=[build_photo_reference(photo) for photo in photos],
        notice_no=report.notice_no,
        amount=report.amount,
    )
    now = account.occurred_at + timedelta(minutes=12)
    with open_user_context(demo.resources, driver.id, now=now) as context:
        submit_report(context, account)
        for reference, photo in zip(account.photos, photos, strict=True):
            store_photo(context, reference.id, photo)

    for status, note in zip(
        [ReportStatus.REVIEWED, ReportStatus.CLOSED], report.notes, strict=False
    ):
        now += timedelta(days=1)
        with open_user_context(demo.resources, demo.manager_id, now=now) as context:
            advance_report(context, account.id, ReportUpdate(status=status, note=note))
