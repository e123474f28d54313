from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("venues", __name__, description="Venue search and details")
