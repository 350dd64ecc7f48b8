"""Draws labelled scenes of measuring devices. No photograph is used."""
