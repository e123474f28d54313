from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("reports", __name__, description="Diners' reports")
