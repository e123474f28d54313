import click

from crumbwise.commands.group import CommandGroup
from crumbwise.models.user import Role, User
from crumbwise.services.account_deletion import delete_account
from crumbwise.services.email_addresses import normalize_email
from crumbwise.services.users import find_user, set_role

commands = CommandGroup("users", help="Manage accounts.")


@commands.command("set-role")
@click.argument("email", type=normalize_email)
@click.argument("role", type=click.Choice([role.value for role in Role], case_sensitive=False))
def set_user_role(email: str, role: str) -> None:
    """Give the account with address EMAIL the role ROLE."""
    set_role(_get_user(email), Role(role))
    click.echo(f"{email} now has the role {role}.")


@commands.command("delete")
@click.argument("email", type=normalize_email)
@click.option("--delete-reports", is_flag=True, help="Delete its reports, not only their text.")
@click.confirmation_option(prompt="Delete the account permanently?")
def delete_user(email: str, delete_reports: bool) -> None:
    """Delete the account with address EMAIL, as its owner can in the app."""
    delete_account(_get_user(email), delete_reports=delete_reports)
    click.echo(f"Deleted the account {email}.")


def _get_user(email: str) -> User:
    user = find_user(email)
    if user is None:
        raise click.ClickException(f"No account has the address {email}.")
    return user
