"""Amounts are integers in minor units. Locale data disagrees on decimals, so this table decides."""

from decimal import Decimal
from typing import Annotated

from babel import Locale
from babel.numbers import format_currency, is_currency
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

MAX_AMOUNT_MINOR = 999_999_999

_ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF IRR JPY KMF KRW MGA PYG RWF UGX VND VUV XAF XOF XPF"
_THREE_DECIMAL_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND"
_DECIMALS_BY_CURRENCY = {
    **dict.fromkeys(_ZERO_DECIMAL_CURRENCIES.split(), 0),
    **dict.fromkeys(_THREE_DECIMAL_CURRENCIES.split(), 3),
}


def get_currency_decimals(currency: str) -> int:
    return _DECIMALS_BY_CURRENCY.get(currency, 2)


def format_money(amount_minor: int, currency: str, locale: str) -> str:
    decimals = get_currency_decimals(currency)
    fraction_pattern = "." + "0" * decimals if decimals else ""
    pattern = Locale.parse(locale).currency_formats["standard"].pattern
    return format_currency(
        Decimal(amount_minor).scaleb(-decimals),
        currency,
        format=pattern.replace(".00", fraction_pattern),
        locale=locale,
        currency_digits=False,
    )


def _validate_currency(code: str) -> str:
    if not is_currency(code.upper()):
        raise PydanticCustomError("unknown_currency", "Input should be an ISO 4217 code")
    return code.upper()


CurrencyCode = Annotated[str, Field(min_length=3, max_length=3), AfterValidator(_validate_currency)]
AmountMinor = Annotated[int, Field(ge=0, le=MAX_AMOUNT_MINOR)]
