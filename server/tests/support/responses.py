"""Reading error responses."""


def get_error(response):
    return response.status_code, response.json()["code"]


def list_invalid_fields(response):
    assert get_error(response) == (422, "validation_failed")
    return [field_error["field"] for field_error in response.json()["fieldErrors"]]
