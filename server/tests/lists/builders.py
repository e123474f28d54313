import uuid


def build_list(name="To try", **fields):
    return {"id": str(uuid.uuid4()), "name": name, "kind": "custom", "venueIds": [], **fields}


def build_lists(count):
    return [build_list(f"List {index}") for index in range(count)]


def build_favourites(user, **fields):
    return build_list(**{"name": "Favourites", "id": str(user.id), "kind": "favourites", **fields})


def get_names(lists):
    return [item["name"] for item in lists["items"]]
