"""The network that finds digits, and how it is taught."""
