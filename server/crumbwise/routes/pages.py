"""The HTML pages. Their content security policy allows no script and no inline style."""

import uuid

from flask import Blueprint, render_template

from crumbwise.errors import NotFoundError
from crumbwise.services.aggregates import get_statistics
from crumbwise.services.venue_details import get_current_venue

blueprint = Blueprint("pages", __name__)


@blueprint.get("/share/<venue_id>")
def show_shared_venue(venue_id: str) -> str:
    venue = get_current_venue(_parse_venue_id(venue_id))
    tallies = get_statistics(venue)["tallies"]
    answered_tallies = {
        name: tally for name, tally in tallies.items() if tally["yes"] or tally["no"]
    }
    return render_template("share.html", venue=venue, answered_tallies=answered_tallies)


@blueprint.get("/privacy")
def show_privacy() -> str:
    return render_template("privacy.html")


@blueprint.get("/terms")
def show_terms() -> str:
    return render_template("terms.html")


@blueprint.get("/delete-account")
def show_deletion_guide() -> str:
    return render_template("delete_account.html")


@blueprint.errorhandler(NotFoundError)
def show_missing_venue(_error: NotFoundError) -> tuple[str, int]:
    return render_template("venue_not_found.html"), NotFoundError.status


def _parse_venue_id(text: str) -> uuid.UUID:
    """Convert here, not in the URL rule, so that a truncated link gets the HTML error page."""
    try:
        return uuid.UUID(text)
    except ValueError as error:
        raise NotFoundError from error
