"""Clients of the App Store and Google Play, behind one interface."""
