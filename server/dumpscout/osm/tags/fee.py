"""Whether dumping costs money, and how much."""

import re
from dataclasses import dataclass
from decimal import Decimal

from dumpscout.osm.elements import Tags
from dumpscout.osm.facts import Fee
from dumpscout.osm.tags.features import STATION, is_standalone_station
from dumpscout.osm.tags.values import get_first, get_text

NUMBER = r"(?<![\d.,-])(\d{1,4}(?:[.,]\d\d?)?)(?![.,]?\d)"
CURRENCY = r"(?:(?:US|CA?)?\$|\b(?:USD|CAD)|(?:USD|CAD|USA|dollars?)\b)"
PRICE = re.compile(rf"{CURRENCY} ?{NUMBER}(?: ?{CURRENCY})?|{NUMBER} ?{CURRENCY}", re.IGNORECASE)
# Numbers that are prices without a currency beside them: "10", "10/dump" and "5-10 USD".
BARE_PRICE = re.compile(rf"^{NUMBER}(?=$|/| per )", re.IGNORECASE)
PRICE_RANGE = re.compile(rf"^\$?{NUMBER} ?- ?(?=\d\d?\b(?!-))")
YES = re.compile(r"(yes|day[_ ]use)\b", re.IGNORECASE)
NO = re.compile(r"no|none|free|donations?", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class DumpFee:
    fee: Fee
    amount: str | None = None


def parse_fee(tags: Tags) -> DumpFee | None:
    """Read the dump station's fee. On a facility, plain `fee` is the price of something else."""
    prefixes = (f"{STATION}:", "") if is_standalone_station(tags) else (f"{STATION}:",)
    fee = combine_fees(
        [
            _parse_pair(get_text(tags, f"{prefix}fee"), get_text(tags, f"{prefix}charge"))
            for prefix in prefixes
        ]
    )
    has_condition = any(
        f"{prefix}{key}:conditional" in tags for prefix in prefixes for key in ("fee", "charge")
    )
    # "Free" with a condition is free only for some travelers or at some times.
    return None if has_condition and fee == DumpFee("no") else fee


def combine_fees(fees: list[DumpFee | None]) -> DumpFee | None:
    """Return the first known fee, with a later amount if it has none."""
    first = get_first(fees)
    if first is None or first.fee == "no":
        return first
    return DumpFee("yes", get_first(fee.amount for fee in fees if fee))


def _parse_pair(fee: str | None, charge: str | None) -> DumpFee | None:
    # The charge of a donation is only a suggestion.
    if fee and fee.lower().startswith("donation"):
        return DumpFee("no")
    readings = [_parse_value(value) for value in (charge, fee) if value]
    # Where the two tags contradict each other, the one that asks for money wins.
    payments = [reading for reading in readings if reading != DumpFee("no")]
    return combine_fees(payments) or get_first(readings)


def _parse_value(value: str) -> DumpFee | None:
    if NO.fullmatch(value):
        return DumpFee("no")
    text = PRICE_RANGE.sub(r"$\1-$", BARE_PRICE.sub(r"$\1", value))
    if PRICE.search(text):
        amount = re.sub(" ?; ?", ", ", PRICE.sub(_format_price, text))
        return DumpFee("no") if amount == "$0" else DumpFee("yes", amount)
    return DumpFee("yes") if YES.match(value) else None


def _format_price(match: re.Match[str]) -> str:
    price = Decimal((match[1] or match[2]).replace(",", "."))
    return f"${price:.2f}".removesuffix(".00")
