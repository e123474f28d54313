from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("tiles", __name__, description="Vector map tiles")
