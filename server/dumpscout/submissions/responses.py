"""The errors that creating a report or a confirmation can give."""

CREATE_ERRORS = {
    404: "`station_not_found`",
    413: "`body_too_large`",
    429: "`rate_limited`, with `Retry-After`",
}
