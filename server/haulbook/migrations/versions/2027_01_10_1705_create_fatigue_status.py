"""Create fatigue status and breaches"""

revision = "8178702bc71f"
down_revision = "8ba808967970"


def upgrade() -> None:
    pass
