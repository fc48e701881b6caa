"""The workflow that erases an account."""
