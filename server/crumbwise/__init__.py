"""The Crumbwise API server."""

from crumbwise.app import create_app

__all__ = ["create_app"]
