"""Configuration from environment variables."""

import limits
from pydantic import Field, HttpUrl, PositiveInt, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError


class ConfigurationError(Exception):
    """The server cannot start. The message is one line that names the cause and the fix."""


class Settings(BaseSettings):
    """Each description completes the sentence "Set VARIABLE to ..."."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(
        description="the database's address, such as postgresql://user:password@host/dumpscout",
        repr=False,
    )
    overpass_url: HttpUrl | None = Field(
        default=None,
        description="an Overpass interpreter's address, such as https://host/api/interpreter",
    )
    overpass_contact: str = Field(
        default="",
        pattern=r"^[ -~]*$",
        description="an email or web address, in ASCII, for the Overpass instance's operator",
    )
    # None removes the limit, for a source that is not Overpass. No variable value gives None.
    overpass_daily_query_limit: PositiveInt | None = Field(
        default=100, description="a positive whole number"
    )
    write_rate_limit: str = Field(default="120/hour", description="a rate such as 120/hour")

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, database_url: str) -> str:
        try:
            scheme = make_url(database_url).get_backend_name()
        except ArgumentError as error:
            raise ValueError("database_url is not a URL") from error
        if scheme not in ("postgresql", "postgres"):
            raise ValueError(f"database_url has the unsupported scheme {scheme}")
        return database_url

    @field_validator("write_rate_limit")
    @classmethod
    def check_write_rate_limit(cls, write_rate_limit: str) -> str:
        limits.parse_many(write_rate_limit)
        return write_rate_limit


def load_settings() -> Settings:
    """Read the environment, or raise `ConfigurationError` for the first unusable variable."""
    try:
        return Settings()
    except ValidationError as error:
        detail = error.errors()[0]
        problem = "is not set" if detail["type"] == "missing" else "is invalid"
        raise build_variable_error(str(detail["loc"][0]), problem) from None


def build_variable_error(field_name: str, problem: str) -> ConfigurationError:
    description = Settings.model_fields[field_name].description
    return ConfigurationError(f"{field_name.upper()} {problem}. Set it to {description}.")
