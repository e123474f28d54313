from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("lists", __name__, description="Saved lists")
