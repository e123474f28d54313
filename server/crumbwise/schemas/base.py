"""The base classes of every request and response schema."""

from marshmallow import Schema, fields, validate

from crumbwise.errors import list_error_codes


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    """Field names are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class ResponseSchema(RequestSchema):
    """Every field is present in the response, unless its metadata has `x-optional`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = not field_obj.metadata.get("x-optional", False)


class PageSchema(ResponseSchema):
    """Dumps a `pagination.Page`. A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


class PageQuerySchema(RequestSchema):
    limit = fields.Integer(load_default=20, validate=validate.Range(1, 50))
    cursor = fields.String(load_default=None, allow_none=False, validate=validate.Length(1, 400))


class ErrorSchema(Schema):
    class Meta:
        unknown = "include"

    code = fields.String(required=True)
    message = fields.String(required=True, metadata={"description": "Text that a diner may see."})
    field_messages = fields.Dict(
        keys=fields.String(), values=fields.List(fields.String()), data_key="fields"
    )

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        # Features declare their errors at import, so the codes are listed at instantiation.
        if field_name == "code":
            field_obj.validators = [validate.OneOf(sorted(list_error_codes()))]
