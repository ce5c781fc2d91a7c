"""Southern Freight's drivers, each with a regular truck and start time."""

from dataclasses import dataclass
from datetime import time, timedelta
from enum import Enum, auto

MANAGER_NAME = "Dan Murphy"


class Scenario(Enum):
    """What stands out about a driver's current shift."""

    ROUTINE = auto()
    PRE_TRIP_NOT_DONE = auto()
    VERY_QUICK_PRE_TRIP = auto()
    SKIPPED_LAST_POST_TRIP = auto()


@dataclass(frozen=True)
class DriverProfile:
    name: str
    rego: str
    truck: str
    odometer_km: int
    # A local time, or an offset from the present for a scenario that must hold at any hour.
    start: time | timedelta
    trailer_rego: str | None = None
    scenario: Scenario = Scenario.ROUTINE

    @property
    def email(self) -> str:
        return f"{self.name.split()[0].lower()}@example.com"


HOUR = timedelta(hours=1)
NOT_DONE = Scenario.PRE_TRIP_NOT_DONE

DRIVER_PROFILES = [
    DriverProfile("Mia Nguyen", "XQ72LM", "Kenworth T610", 402_300, HOUR, "YT41KP", NOT_DONE),
    DriverProfile("Priya Shah", "XN55TA", "Hino 500", 143_800, HOUR, None, NOT_DONE),
    DriverProfile("Tom Walker", "XB18RD", "Isuzu FVR", 208_150, -3 * HOUR),
    DriverProfile(
        "Jack Doyle", "XD03WE", "Fuso Fighter", 96_420, -HOUR, None, Scenario.VERY_QUICK_PRE_TRIP
    ),
    DriverProfile("Sam Ricci", "XK90PS", "Volvo FH16", 611_900, -1.5 * HOUR, "YT77BD"),
    DriverProfile("Noah Petrakis", "XF26HC", "UD Croner", 77_310, -HOUR / 2, None, NOT_DONE),
    DriverProfile(
        "Aisha Rahman",
        "XV19RD",
        "Isuzu FSR",
        164_050,
        -2 * HOUR,
        None,
        Scenario.SKIPPED_LAST_POST_TRIP,
    ),
    DriverProfile("Liam O’Connor", "XP47GN", "Mack Anthem", 355_700, -4 * HOUR, "YS08LM"),
    DriverProfile("Harpreet Singh", "XR63JB", "Scania R560", 489_240, -5 * HOUR, "YR52CE"),
    DriverProfile("Chloe Martin", "XC81MV", "Hino 300", 58_930, time(6)),
    DriverProfile("Ben Tuala", "XH34KD", "Kenworth K200", 823_460, time(4), "YQ96TA"),
    DriverProfile("Zoe Campbell", "XL72QS", "Fuso Canter", 41_780, time(7)),
    DriverProfile("Marco Bianchi", "XM15WF", "DAF CF", 297_520, time(5), "YP23HG"),
    DriverProfile("Kylie Brennan", "XG58NP", "Isuzu FVL", 231_670, time(5, 30)),
    DriverProfile("Minh Tran", "XT09BE", "Hino 700", 318_090, time(6, 30)),
    DriverProfile("Wayne Fletcher", "XW41CR", "Volvo FM", 540_330, time(4, 30), "YN64VK"),
    DriverProfile("Leila Haddad", "XE87DT", "Iveco Eurocargo", 122_840, time(8)),
    DriverProfile("Josh Kowalski", "XJ20FA", "UD Quon", 186_410, time(11)),
    DriverProfile("Sione Fifita", "XA66ZL", "Scania P360", 264_980, time(13)),
    DriverProfile("Ruby Dawson", "XU93YH", "Kenworth T410", 378_160, time(14), "YM30RW"),
]
