"""Deferred deletion of unreferenced objects from the object store."""
