"""Hypothesis strategies for opening_hours values, well-formed or nearly so."""

from hypothesis import strategies as st

DATES = ["Apr-Oct", "Nov 15-Mar 15", "Jul", "Feb 29", "Dec 24-26", "May Mo[-1]-Sep Mo[1]"]
ODD_DATES = ["Jan-Dec", "easter", "2027 Apr-Oct", "9999 Dec 31", "Feb Mo[5]", "Jun,Aug", "Apr 00"]
WEEKDAYS = ["Mo-Fr", "Sa,Su", "Fr-Mo", "PH", "SH", "Mo-Su,PH", "Su[-2]", "Mo[1-3]"]
TIMES = ["08:00-17:00", "22:00-02:00", "02:00-02:30", "06:00-25:00", "24/7", "14:00+", "dawn-dusk"]
MODIFIERS = ["open", "off", "unknown", '"call"', 'closed "a;b"', '""']

RULES = st.tuples(
    *(
        st.just("") | st.sampled_from(part)
        for part in (DATES + ODD_DATES, WEEKDAYS, TIMES, MODIFIERS)
    )
).map(" ".join)
HOURS_VALUES = st.builds(
    str.join, st.sampled_from(["; ", ", ", " || "]), st.lists(RULES, min_size=1, max_size=3)
)
