from pathlib import Path

# Every module in fixtures/ is a plugin, so a feature adds its fixtures as a new file.
pytest_plugins = [
    f"tests.fixtures.{path.stem}"
    for path in sorted(Path(__file__).parent.glob("fixtures/[!_]*.py"))
]
