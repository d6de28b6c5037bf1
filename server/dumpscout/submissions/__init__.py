"""What reports and confirmations have in common."""
