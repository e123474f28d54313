from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("billing", __name__, description="Supporter subscriptions")
