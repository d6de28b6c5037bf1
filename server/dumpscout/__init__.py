"""The DumpScout API."""

from importlib.metadata import version

__version__ = version("dumpscout")
