from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("corrections", __name__, description="Venue corrections")
