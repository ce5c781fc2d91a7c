import json
import subprocess

import pytest
from hypothesis import given, settings

from tests.fatigue.diaries import PROPERTY_SETTINGS, REPOSITORY_DIRECTORY, generate_diaries
from tests.fatigue.serialization import normalize_result, parse_result, serialize_diary

SERVER_ONLY_FIELDS = {"next_evaluation_at"}


@pytest.fixture(scope="module")
def evaluate_in_app():
    command = ["node", REPOSITORY_DIRECTORY / "dev/scripts/evaluateFatigueLines.js"]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE, text=True) as app:

        def evaluate(diary):
            print(json.dumps(serialize_diary(diary)), file=app.stdin, flush=True)
            return parse_result(json.loads(app.stdout.readline()))

        yield evaluate


@settings(PROPERTY_SETTINGS, max_examples=300)
@given(diary=generate_diaries())
def test_app_and_server_agree_on_generated_diaries(evaluate_in_app, diary):
    server_fields = normalize_result(vars(diary.evaluate()))
    shared_names = server_fields.keys() - SERVER_ONLY_FIELDS

    app_fields = evaluate_in_app(diary)

    assert {name: app_fields[name] for name in shared_names} == {
        name: server_fields[name] for name in shared_names
    }


def test_app_rule_table_is_a_copy_of_the_server_table():
    server_table = REPOSITORY_DIRECTORY / "server/haulbook/fatigue/rules.json"
    app_table = REPOSITORY_DIRECTORY / "src/domain/fatigue/rules.json"

    assert app_table.read_bytes() == server_table.read_bytes()
