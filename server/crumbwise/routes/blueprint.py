"""The blueprint class of every JSON route."""

from typing import Any

from flask import Request
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

from crumbwise.errors import BadRequestError

URI_TOO_LONG_RESPONSE = {
    "description": "Gunicorn refuses a request line of over 4,094 bytes before the API sees it.",
    "content": {"text/html": {"schema": {"type": "string"}}},
}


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
        parse_arguments = super().arguments(schema(), **options)
        if options.get("location") != "query":
            return parse_arguments
        document_limit = self.doc(responses={"414": URI_TOO_LONG_RESPONSE})
        return lambda view: document_limit(parse_arguments(view))
