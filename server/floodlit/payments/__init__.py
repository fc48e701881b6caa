"""Checkout, settlement and refunds."""
