from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("assist", __name__, description="Questions to ask a venue")
