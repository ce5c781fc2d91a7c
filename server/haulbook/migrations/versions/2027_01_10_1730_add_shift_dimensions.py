"""Add a shift's length and mass"""

revision = "03eef047756e"
down_revision = "5127e84a1852"


def upgrade() -> None:
    pass
