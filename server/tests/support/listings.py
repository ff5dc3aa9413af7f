"""Barn listings and their categories."""


def build_listing(**overrides):
    return {
        "name": "Maple Stables",
        "timeZone": "America/New_York",
        "newCategoryNames": ["Dressage"],
    } | overrides


def save_listing(barn, **overrides):
    return barn.owner.push_mutation("saveBarn", build_listing(**overrides))


def get_built_in_category_id(api, name):
    return next(row["id"] for row in api.get("/categories").json() if row["name"] == name)
