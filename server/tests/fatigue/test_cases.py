import json

import pytest

from haulbook.fatigue import evaluate_fatigue
from tests.fatigue.diaries import REPOSITORY_DIRECTORY
from tests.fatigue.serialization import normalize_result, parse_entry, parse_instant, parse_result

CASES = json.loads((REPOSITORY_DIRECTORY / "testdata/fatigue-cases.json").read_text("utf-8"))


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["id"])
def test_matches_case(case):
    expected = parse_result(case["expected"])

    result = evaluate_fatigue(
        entries=[parse_entry(entry) for entry in case["entries"]],
        now=parse_instant(case["now"]),
        time_zone=case["timeZone"],
    )

    assert normalize_result({name: getattr(result, name) for name in expected}) == expected
