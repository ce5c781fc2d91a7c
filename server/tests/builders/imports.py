VEHICLE_HEADER = "Rego,Type,Make,Model"


def build_upload(*lines):
    return {"file": ("import.csv", "\n".join(lines).encode())}


def post_file(client, path, *lines):
    response = client.post(f"/imports/{path}", files=build_upload(*lines))
    assert response.status_code == 200, response.text
    return response.json()


def list_statuses(report):
    return [row["status"] for row in report["rows"]]


def list_errors(report):
    return [
        (row["number"], error["column"], error["message"])
        for row in report["rows"]
        for error in row["errors"]
    ]
