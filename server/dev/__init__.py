"""Development entries, stand-ins and sample data. The product never imports this package."""
