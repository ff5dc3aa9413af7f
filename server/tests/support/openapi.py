"""Reading the API's OpenAPI document."""

from functools import cache

from tackboard.app import build_api


@cache
def get_openapi_document():
    return build_api().openapi()


def list_mutation_types():
    push_request = get_openapi_document()["components"]["schemas"]["PushRequest"]
    return sorted(push_request["properties"]["mutations"]["items"]["discriminator"]["mapping"])


def get_operations_by_route():
    """Key each operation by its method and path, such as `POST /sync`."""
    return {
        f"{method.upper()} {path}": operation
        for path, operations in get_openapi_document()["paths"].items()
        for method, operation in operations.items()
    }
