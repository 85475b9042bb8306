"""Verification of Pro subscriptions."""
