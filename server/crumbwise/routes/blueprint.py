"""The blueprint class of every JSON route."""

from typing import Any

from flask import Request
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from crumbwise.errors import BadRequestError


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            # The standard library raises these for deep nesting and for oversized integers.
            raise BadRequestError from error


class ApiBlueprint(Blueprint):
    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        # Given a class, webargs would instantiate it for every request.
        return super().arguments(schema(), **options)
