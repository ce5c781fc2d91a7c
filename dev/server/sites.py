"""Fictional customers at real streets in New South Wales."""

from haulbook.sites.schemas import SiteInput

# Name, address, lat, lng, instructions.
SiteRow = tuple[str, str, float, float, str | None]

SOUTHERN_ROWS: list[SiteRow] = [
    ("Coastal Grocers", "28 Cawarra Rd, Caringbah", -34.0312, 151.1209, "Dock 2, off the lane."),
    ("Illawarra Cold Store", "95 Berkeley Rd, Unanderra", -34.4638, 150.8493, None),
    (
        "Hume Produce Markets",
        "14 Finlay Rd, Goulburn",
        -34.7689,
        149.7031,
        "Trucks use Gate B. Ring ahead and they will have the forklift ready.",
    ),
    ("Highlands Rural", "3 Lackey Rd, Moss Vale", -34.5441, 150.3722, "Unload beside the shed."),
    ("Macarthur Foods", "61 Airds Rd, Minto", -34.0296, 150.8361, None),
]
METRO_ROWS: list[SiteRow] = [
    ("Westside Hardware", "212 Newton Rd, Wetherill Park", -33.8431, 150.8914, "Rear yard only."),
    ("Parkview Bakery Supplies", "40 Holbeche Rd, Arndell Park", -33.7889, 150.8832, None),
    ("Hills Trade Centre", "18 Anella Ave, Castle Hill", -33.7247, 150.9779, "Low awning, 4.1 m."),
    ("Riverside Beverages", "77 Derby St, Silverwater", -33.8378, 151.0441, "Hi-vis on the dock."),
    ("Harbour Fine Foods", "52 Bourke Rd, Alexandria", -33.9113, 151.1969, "Clearway from 3 pm."),
    ("Botany Freight Store", "9 McPherson St, Banksmeadow", -33.9561, 151.2141, None),
    ("Georges River Timber", "130 Milperra Rd, Revesby", -33.9336, 151.0112, None),
    ("Crossroads Wholesale", "24 Lyn Pde, Prestons", -33.9334, 150.8803, "Sign in at the gate."),
    ("Nepean Farm Supplies", "66 Batt St, Jamisontown", -33.7634, 150.6821, None),
]
NORTHERN_ROWS: list[SiteRow] = [
    ("Central Coast Packaging", "35 Wisemans Ferry Rd, Somersby", -33.4102, 151.2903, None),
    ("Lakeside Building Supplies", "12 Pioneer Ave, Tuggerah", -33.3031, 151.4226, None),
    ("Hunter Distribution", "48 Enterprise Dr, Beresfield", -32.8129, 151.6301, "Queue in Bay 1."),
    ("Valley Stockfeed", "21 Racecourse Rd, Rutherford", -32.7112, 151.5061, "Weigh in first."),
]


def _build_sites(rows: list[SiteRow]) -> list[SiteInput]:
    # 02 5550 numbers are reserved for fiction.
    return [
        SiteInput(
            site_name=name,
            address=address,
            lat=lat,
            lng=lng,
            contact_phone=f"02 5550 {sum(name.encode()):04}",
            instructions=instructions,
        )
        for name, address, lat, lng, instructions in rows
    ]


# Each list is in driving order from the depot.
SOUTHERN_SITES = _build_sites(SOUTHERN_ROWS)
METRO_SITES = _build_sites(METRO_ROWS)
NORTHERN_SITES = _build_sites(NORTHERN_ROWS)
