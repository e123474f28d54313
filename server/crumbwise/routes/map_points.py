from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("map_points", __name__, description="Map points that can become venues")
