from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("account", __name__, description="Account deletion")
