from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("flags", __name__, description="Flags on reports")
