from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("geo", __name__, description="Place search")
