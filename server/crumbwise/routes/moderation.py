from crumbwise.routes.blueprint import ApiBlueprint

blueprint = ApiBlueprint("moderation", __name__, description="The moderation queue")
