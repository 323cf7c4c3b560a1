"""The Ranzen server."""
