import click
from flask.cli import AppGroup

from crumbwise.models.user import Role
from crumbwise.services.email_addresses import normalize_email
from crumbwise.services.users import set_role

commands = AppGroup("users", help="Manage accounts.")


@commands.command("set-role")
@click.argument("email")
@click.argument("role", type=click.Choice([role.value for role in Role], case_sensitive=False))
def set_user_role(email: str, role: str) -> None:
    """Give the account with address EMAIL the role ROLE."""
    try:
        set_role(normalize_email(email), Role(role))
    except (LookupError, ValueError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"{email.strip()} now has the role {role}.")
