import os

from hypothesis import HealthCheck, Phase, given, seed, settings

SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "10"))


def run_examples(check, *strategies, example_count=EXAMPLE_COUNT):
    """Call `check` with seeded examples. They change the database, so none can be shrunk."""
    options = settings(
        max_examples=example_count,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    seed(SEED)(options(given(*strategies)(check)))()
