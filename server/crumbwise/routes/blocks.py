from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("blocks", __name__, description="Blocked contributors")
