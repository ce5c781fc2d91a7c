"""Index the managers' defect lists"""

revision = "da9ab3c5f70b"
down_revision = "1ca9acfa98ec"


def upgrade() -> None:
    pass
