"""Verifies store receipts and records the Supporter period that they grant."""
