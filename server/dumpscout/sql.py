"""Helpers for building statements."""

from collections.abc import Iterable
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    any_,
    literal,
    literal_column,
)


def inline_constant(constant: str | float) -> ColumnElement[Any]:
    """Write a constant of the source code into the SQL text. Never pass it a client's value.

    A search would otherwise spend more time binding its constants than its parameters.
    """
    return literal_column(str(literal(constant).compile(compile_kwargs={"literal_binds": True})))


def is_any_of(column: SQLColumnExpression[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `in_`, with one array parameter: a statement can have at most 65,535 parameters."""
    return column == any_(literal(list(values), ARRAY(Text)))
