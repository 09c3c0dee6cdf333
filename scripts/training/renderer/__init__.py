"""Seeded renderer of archery targets. World units are millimeters; colors are RGB, 0 to 255."""
